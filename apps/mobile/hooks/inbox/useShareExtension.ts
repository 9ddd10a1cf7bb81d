/** Only iOS has one. Android fills the inbox before it opens the app, and a browser has no inbox. */
export function useShareExtension(): void {}
