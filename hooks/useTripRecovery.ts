export function useTripRecovery(): void {}
