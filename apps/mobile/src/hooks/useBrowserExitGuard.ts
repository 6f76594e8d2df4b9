/** On a phone, every way to leave a screen goes through the router. */
export function useBrowserExitGuard(_isActive: boolean): void {}
