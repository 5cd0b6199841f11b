export async function seedCentres(): Promise<void> {}
