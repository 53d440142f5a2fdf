import { useServices } from '../contexts/ServicesContext';
import { useObservableValue } from './useObservableValue';

export function useIsOnline(): boolean {
  return useObservableValue(useServices().isOnline);
}
