import type { Position } from '@shiftlark/domain/schemas/clockEvent';
import { ObservableValue } from '@shiftlark/frontend/src/services/ObservableValue';
import type {
  LocationFix,
  LocationPermission,
  LocationProvider,
} from '@shiftlark/frontend/src/services/Services';

import { FAKE_POSITIONS } from './fakePositions';

export class FakeLocation implements LocationProvider {
  readonly isSwitchOn = new ObservableValue(true);
  readonly permission = new ObservableValue<LocationPermission>('precise');
  /** While false, a watch reports nothing. */
  readonly hasSignal = new ObservableValue(true);
  readonly position = new ObservableValue<Position>(FAKE_POSITIONS['Harbour St']);
  lastKnownFix: LocationFix | null = null;

  isServiceEnabled = (): Promise<boolean> => Promise.resolve(this.isSwitchOn.get());

  /** Simulates an employee who turns the switch on. */
  openServiceSettings = (): void => this.isSwitchOn.set(true);

  getPermission = (): Promise<LocationPermission> => Promise.resolve(this.permission.get());

  /** Simulates an employee who allows the first prompt. */
  requestPermission = (): Promise<LocationPermission> => {
    if (this.permission.get() === 'undetermined') this.permission.set('precise');
    return this.getPermission();
  };

  watchPosition = (onFix: (fix: LocationFix) => void): (() => void) => {
    const reportFix = (hasSignal: boolean): void => {
      if (hasSignal)
        onFix({ ...this.position.get(), isLocationMocked: false, timestamp: Date.now() });
    };
    reportFix(this.hasSignal.get());
    return this.hasSignal.subscribe(reportFix);
  };

  getLastKnownPosition = (): Promise<LocationFix | null> => Promise.resolve(this.lastKnownFix);
}
