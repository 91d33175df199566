/**
 * React Native does not report whether the keyboard is still composing a Korean syllable, so on a
 * phone the answer is always no.
 */
export const useIsComposing = () => false;
