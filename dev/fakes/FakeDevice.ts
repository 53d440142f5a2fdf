import type { Device } from '@shiftlark/frontend/src/services/Services';

export class FakeDevice implements Device {
  readonly appVersion = '1.0.0';
  is24HourClock = false;
  hapticCount = 0;
  openSettingsCount = 0;

  constructor(public timezone: string) {}

  getTimezone = (): string => this.timezone;

  uses24HourClock = (): boolean => this.is24HourClock;

  playHaptic = (): void => {
    this.hapticCount += 1;
  };

  openSettings = (): void => {
    this.openSettingsCount += 1;
  };
}
