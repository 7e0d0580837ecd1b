export function CrashScreen(): null {
  return null;
}
