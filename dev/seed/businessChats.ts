export async function seedBusinessChats(): Promise<void> {}
