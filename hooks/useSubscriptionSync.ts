export function useSubscriptionSync(): void {}
