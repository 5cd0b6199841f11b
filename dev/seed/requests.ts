export async function seedRequests(): Promise<void> {}
