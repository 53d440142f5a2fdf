import { positionSchema } from '@shiftlark/domain/schemas/clockEvent';
import { minBy } from 'es-toolkit/array/minBy';

import type { LocationFix, LocationPermission, Services } from '../Services';

const LOCATION_TIMEOUT_MS = 10_000;
const MAX_FIX_AGE_MS = 5 * 60_000;
/** A fix whose estimated error is at most this ends the wait. */
const TARGET_ERROR_M = 50;
const TRAVEL_SPEED_M_PER_SECOND = 10;
const UNKNOWN_ACCURACY_M = 1000;

export type LocationWarning = 'disabled' | 'denied' | 'unavailable' | 'approximate';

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

/** Adds to `accuracyM` the distance that the phone may have travelled between `fix` and `pressedAt`. */
function estimateErrorM(fix: LocationFix, pressedAt: Date): number {
  const ageSeconds = Math.max(0, pressedAt.getTime() - fix.timestamp) / 1000;
  return (fix.accuracyM ?? UNKNOWN_ACCURACY_M) + ageSeconds * TRAVEL_SPEED_M_PER_SECOND;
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

/** A watch often starts with a cached or coarse fix, so the first one is not always the best. */
async function waitForBestFix({
  location,
  isForeground,
  pressedAt,
}: CaptureOptions): Promise<LocationFix | null> {
  let timeoutTimer: ReturnType<typeof setTimeout> | undefined;
  let stopWatching: (() => void) | undefined;
  let unsubscribe: (() => void) | undefined;
  const fixes: LocationFix[] = [];
  await new Promise<void>((resolve) => {
    timeoutTimer = setTimeout(resolve, LOCATION_TIMEOUT_MS);
    // In the background the system pauses the watch and the timer, which would block the sync.
    unsubscribe = isForeground.subscribe((value) => {
      if (!value) resolve();
    });
    stopWatching = location.watchPosition((fix) => {
      if (!isUsableFix(fix, pressedAt)) return;
      fixes.push(fix);
      if (estimateErrorM(fix, pressedAt) <= TARGET_ERROR_M) resolve();
    }, resolve);
  });
  clearTimeout(timeoutTimer);
  stopWatching?.();
  unsubscribe?.();
  return minBy(fixes, (fix) => estimateErrorM(fix, pressedAt)) ?? null;
}

async function findLastKnownFix({
  location,
  pressedAt,
}: CaptureOptions): Promise<LocationFix | null> {
  const fix = await location.getLastKnownPosition(MAX_FIX_AGE_MS);
  return fix && isUsableFix(fix, pressedAt) ? fix : null;
}

/** Waits up to 10 s for a fix, then falls back to a recent last known position. Never rejects. */
export async function capturePosition(options: CaptureOptions): Promise<PositionCapture> {
  try {
    // With the service disabled, an Android watch reports neither a fix nor an error.
    if (!(await options.location.isServiceEnabled())) return { fix: null, warning: 'disabled' };

    const permission = await obtainPermission(options);
    if (permission === 'denied' || permission === 'undetermined')
      return { fix: null, warning: 'denied' };

    const fix = (await waitForBestFix(options)) ?? (await findLastKnownFix(options));
    if (!fix) return { fix, warning: 'unavailable' };
    return { fix, warning: permission === 'approximate' ? 'approximate' : null };
  } catch {
    return { fix: null, warning: 'unavailable' };
  }
}
