export function LinksPane(): null {
  return null;
}
