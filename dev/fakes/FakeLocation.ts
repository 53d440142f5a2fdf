import type { Position } from '@shiftlark/domain/schemas/clockEvent';
import { ObservableValue } from '@shiftlark/frontend/src/services/ObservableValue';
import type {
  LocationFix,
  LocationPermission,
  LocationProvider,
} from '@shiftlark/frontend/src/services/Services';

export class FakeLocation implements LocationProvider {
  readonly permission = new ObservableValue<LocationPermission>('precise');
  /** While false, a watch reports nothing. */
  readonly hasSignal = new ObservableValue(true);
  position: Position = { lat: -33.8587, lng: 151.2086, accuracyM: 12 };
  lastKnownFix: LocationFix | null = null;

  getPermission = (): Promise<LocationPermission> => Promise.resolve(this.permission.get());

  /** Plays an employee who allows the first prompt. */
  requestPermission = (): Promise<LocationPermission> => {
    if (this.permission.get() === 'undetermined') this.permission.set('precise');
    return this.getPermission();
  };

  watchPosition = (onFix: (fix: LocationFix) => void): (() => void) => {
    const reportFix = (hasSignal: boolean): void => {
      if (hasSignal) onFix({ ...this.position, isLocationMocked: false, timestamp: Date.now() });
    };
    reportFix(this.hasSignal.get());
    return this.hasSignal.subscribe(reportFix);
  };

  getLastKnownPosition = (): Promise<LocationFix | null> => Promise.resolve(this.lastKnownFix);
}
