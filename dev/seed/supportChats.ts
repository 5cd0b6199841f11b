export async function seedSupportChats(): Promise<void> {}
