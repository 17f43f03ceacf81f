/** Each screen draws its own header. */
export const STACK_OPTIONS = { headerShown: false };

export const EDITOR_OPTIONS = { animation: 'slide_from_bottom' };
