export async function seedNews(): Promise<void> {}
