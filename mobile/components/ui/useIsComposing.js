/** Whether the keyboard is still putting a syllable together. React Native does not report it. */
export const useIsComposing = () => false;
