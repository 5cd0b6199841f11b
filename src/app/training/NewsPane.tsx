export function NewsPane(): null {
  return null;
}
