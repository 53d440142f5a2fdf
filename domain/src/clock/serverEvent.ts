import type { ClockEvent } from '../schemas/clockEvent';
import { getStateAfter, listKindsForPress } from './clockState';

/** Builds a server-recorded event in the work period of `previousEvent`. */
export function buildServerEvent(
  previousEvent: ClockEvent,
  fields: Pick<ClockEvent, 'id' | 'kind' | 'sequenceNumber'> & Partial<ClockEvent>,
): ClockEvent {
  return {
    ...previousEvent,
    lat: null,
    lng: null,
    accuracyM: null,
    workSite: null,
    capturedOffline: false,
    isLocationMocked: false,
    hasClockSkew: false,
    deviceId: null,
    reviewedAt: null,
    ...fields,
  };
}

/** Returns the time of a manual clock off: the last end of `workPeriods`, or `minTime` if later. */
export function getManualClockOffTime(minTime: string, workPeriods: { end: string }[]): string {
  return workPeriods.reduce((latest, { end }) => (end > latest ? end : latest), minTime);
}

/** Builds the server's manual clock off of the open work period that ends with `lastEvent`. */
export function buildManualClockOff(
  lastEvent: ClockEvent,
  workPeriods: { end: string }[],
  createId: () => string,
): ClockEvent[] {
  return listKindsForPress(getStateAfter(lastEvent), 'shift_off').map((kind, index) =>
    buildServerEvent(lastEvent, {
      id: createId(),
      kind,
      at: getManualClockOffTime(lastEvent.at, workPeriods),
      sequenceNumber: lastEvent.sequenceNumber + index + 1,
      isManualEntry: true,
    }),
  );
}

/** Whether a clock button recorded `event`. */
export function isPressed(event: ClockEvent): boolean {
  return event.kind !== 'auto_break' && event.deviceId !== null && !event.isManualEntry;
}
