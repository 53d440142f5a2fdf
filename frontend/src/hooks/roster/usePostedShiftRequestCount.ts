export function usePostedShiftRequestCount(): number {
  return 0;
}
