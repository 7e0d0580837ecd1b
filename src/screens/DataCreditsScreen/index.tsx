export function DataCreditsScreen(): null {
  return null;
}
