export function useLiveUpdates(): void {}
