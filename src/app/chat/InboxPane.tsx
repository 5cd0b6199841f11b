export function InboxPane(): null {
  return null;
}
