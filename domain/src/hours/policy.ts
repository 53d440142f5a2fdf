import { type HoursSettings, hoursSettingsSchema } from '../schemas/business';
import type { ClockEvent } from '../schemas/clockEvent';
import type { Employee } from '../schemas/employee';

/** The settings that one employee's hours depend on. */
export type HoursPolicy = HoursSettings & Pick<Employee, 'defaultBreakMinutes'>;

export type DefaultBreakPolicy = Pick<
  HoursPolicy,
  'defaultBreakMinutes' | 'defaultBreakThresholdMinutes'
>;

export function getHoursPolicy(
  { defaultBreakMinutes }: Pick<Employee, 'defaultBreakMinutes'>,
  business: HoursSettings,
): HoursPolicy {
  return { ...hoursSettingsSchema.parse(business), defaultBreakMinutes };
}

/** Gives the phone's own copies among `clockEvents` the setting that the server will store with them. */
export function applyPaidBreakSetting(
  clockEvents: ClockEvent[],
  { maxPaidBreakMinutes }: HoursPolicy,
): ClockEvent[] {
  return clockEvents.map((event) => ({ maxPaidBreakMinutes, ...event }));
}
