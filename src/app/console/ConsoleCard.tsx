export function ConsoleCard(): null {
  return null;
}
