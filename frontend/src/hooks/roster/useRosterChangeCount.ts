import { useChangedShifts } from './useChangedShifts';

export function useRosterChangeCount(): number {
  return useChangedShifts().length;
}
