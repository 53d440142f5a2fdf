import type { ClockEvent } from '../schemas/clockEvent';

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

export function isServerEvent(event: ClockEvent): boolean {
  return event.kind === 'auto_break' || event.deviceId === null;
}
