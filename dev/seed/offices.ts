export async function seedOffices(): Promise<void> {}
