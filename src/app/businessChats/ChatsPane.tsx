export function ChatsPane(): null {
  return null;
}
