import { positionSchema } from '@shiftlark/domain/schemas/clockEvent';

import type { LocationFix, LocationPermission, Services } from '../Services';

const LOCATION_TIMEOUT_MS = 10_000;
const MAX_FIX_AGE_MS = 5 * 60_000;

export type LocationWarning = 'denied' | 'unavailable' | 'approximate';

interface PositionCapture {
  fix: LocationFix | null;
  warning: LocationWarning | null;
}

interface CaptureOptions extends Pick<Services, 'location' | 'isForeground'> {
  pressedAt: Date;
  /** Resolves once the employee has read why the system is about to ask for their location. */
  explainPermission: () => Promise<unknown>;
}

/** Also rejects a fix from long after `pressedAt`, which arrives when the app resumes elsewhere. */
function isUsableFix(fix: LocationFix, pressedAt: Date): boolean {
  const ageMs = Math.abs(pressedAt.getTime() - fix.timestamp);
  return ageMs < MAX_FIX_AGE_MS && positionSchema.safeParse(fix).success;
}

async function obtainPermission({
  location,
  explainPermission,
}: CaptureOptions): Promise<LocationPermission> {
  const permission = await location.getPermission();
  if (permission === 'precise' || permission === 'approximate') return permission;
  if (permission === 'undetermined') await explainPermission();
  return location.requestPermission();
}

async function waitForFix({
  location,
  isForeground,
  pressedAt,
}: CaptureOptions): Promise<LocationFix | null> {
  let timeoutTimer: ReturnType<typeof setTimeout> | undefined;
  let stopWatching: (() => void) | undefined;
  let unsubscribe: (() => void) | undefined;
  const fix = await new Promise<LocationFix | null>((resolve) => {
    timeoutTimer = setTimeout(() => resolve(null), LOCATION_TIMEOUT_MS);
    // In the background the system pauses the watch and the timer, which would block the sync.
    unsubscribe = isForeground.subscribe((value) => {
      if (!value) resolve(null);
    });
    stopWatching = location.watchPosition(
      (candidateFix) => {
        if (isUsableFix(candidateFix, pressedAt)) resolve(candidateFix);
      },
      () => resolve(null),
    );
  });
  clearTimeout(timeoutTimer);
  stopWatching?.();
  unsubscribe?.();
  return fix;
}

async function findLastKnownFix({
  location,
  pressedAt,
}: CaptureOptions): Promise<LocationFix | null> {
  const fix = await location.getLastKnownPosition(MAX_FIX_AGE_MS);
  return fix && isUsableFix(fix, pressedAt) ? fix : null;
}

/** Waits 10 s for a fix, then falls back to a recent last known position. Never rejects. */
export async function capturePosition(options: CaptureOptions): Promise<PositionCapture> {
  try {
    const permission = await obtainPermission(options);
    if (permission === 'denied' || permission === 'undetermined')
      return { fix: null, warning: 'denied' };

    const fix = (await waitForFix(options)) ?? (await findLastKnownFix(options));
    if (!fix) return { fix, warning: 'unavailable' };
    return { fix, warning: permission === 'approximate' ? 'approximate' : null };
  } catch {
    return { fix: null, warning: 'unavailable' };
  }
}
