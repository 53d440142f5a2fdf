export function useRosterChangeCount(): number {
  return 0;
}
