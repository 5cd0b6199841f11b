export function useChatUpkeep(): void {}
