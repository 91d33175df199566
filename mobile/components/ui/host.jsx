// The three elements that everything else is drawn with. A browser has lighter twins of them.
export { Pressable, Text as HostText, View } from "react-native";
