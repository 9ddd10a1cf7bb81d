/** A browser has no say in how its tabs are previewed. */
export const hideFromAppSwitcher = (_holder: string) => (): void => {};
