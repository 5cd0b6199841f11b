export async function seedTeam(): Promise<void> {}
