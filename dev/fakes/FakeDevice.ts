import { ObservableValue } from '@shiftlark/frontend/src/services/ObservableValue';
import type { Device } from '@shiftlark/frontend/src/services/Services';

export class FakeDevice implements Device {
  readonly appVersion = '2.0.0';
  is24HourClock = false;
  hapticCount = 0;
  openSettingsCount = 0;
  canOpenUrl = true;
  readonly openedUrls: string[] = [];
  readonly sharedTexts: string[] = [];
  readonly incomingUrl = new ObservableValue('');

  constructor(public timezone: string) {}

  getTimezone = (): string => this.timezone;

  uses24HourClock = (): boolean => this.is24HourClock;

  playHaptic = (): void => {
    this.hapticCount += 1;
  };

  openSettings = (): void => {
    this.openSettingsCount += 1;
  };

  openUrl = (url: string): Promise<void> => {
    if (!this.canOpenUrl) return Promise.reject(new Error('No app handles url'));
    this.openedUrls.push(url);
    return Promise.resolve();
  };

  onIncomingUrl = this.incomingUrl.subscribe;

  shareText = (text: string): Promise<void> => {
    this.sharedTexts.push(text);
    return Promise.resolve();
  };
}
