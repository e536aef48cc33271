/** On a phone, Paper's modal answers the back button itself. */
export function useEscape() {}
