/** Pages draw their own header. Without `header`, a navigator loads its default one only to hide it. */
export const NO_HEADER = { headerShown: false, header: (): null => null };
