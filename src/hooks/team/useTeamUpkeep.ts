export function useTeamUpkeep(): void {}
