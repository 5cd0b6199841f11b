export function ModerationPane(): null {
  return null;
}
