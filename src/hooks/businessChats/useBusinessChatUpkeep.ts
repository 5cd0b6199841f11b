export function useBusinessChatUpkeep(): void {}
