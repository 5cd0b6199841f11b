export function useTrainingUpkeep(): void {}
