export function showIncomingSms(): void {}
