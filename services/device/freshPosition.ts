import type { LocationService, Position } from './types';

export const LAST_POSITION_MAX_AGE_MS = 30 * 60_000;
export const POSITION_TIMEOUT_MS = 20_000;
/** How long a coarse fix waits for a more accurate one. */
const REFINEMENT_TIMEOUT_MS = 5000;
const FRESH_FIX_MAX_AGE_MS = 60_000;
const SUFFICIENT_ACCURACY_M = 50;

export type PositionFailure = 'permission_denied' | 'approximate_only' | 'services_off' | 'timeout';

type PositionResult = { position: Position } | { failure: PositionFailure };

function getAccuracyM(position: Position): number {
  return position.accuracyM ?? Infinity;
}

/** Android stamps a fix with GPS time, which the phone's clock may differ from. Only `firstFix` can be cached. */
function isFreshFix(fix: Position, firstFix: Position): boolean {
  return Math.abs(Date.now() - fix.timestampMs) <= FRESH_FIX_MAX_AGE_MS || fix.timestampMs > firstFix.timestampMs;
}

/** Resolves with the first accurate fresh fix, or on timeout with the most accurate fresh fix, if there was one. */
async function waitForFreshFix(location: LocationService): Promise<Position | null> {
  let subscription: Promise<() => void> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  try {
    return await new Promise((resolve, reject) => {
      let bestPosition: Position | null = null;
      let firstFix: Position | undefined;

      function restartTimer(timeoutMs: number) {
        clearTimeout(timer);
        timer = setTimeout(() => resolve(bestPosition), timeoutMs);
      }

      restartTimer(POSITION_TIMEOUT_MS);
      subscription = location.watchPosition((position) => {
        firstFix ??= position;
        if (!isFreshFix(position, firstFix)) return;
        if (getAccuracyM(position) <= SUFFICIENT_ACCURACY_M) return resolve(position);
        if (!bestPosition) restartTimer(REFINEMENT_TIMEOUT_MS);
        if (!bestPosition || getAccuracyM(position) < getAccuracyM(bestPosition)) bestPosition = position;
      });
      subscription.catch(reject);
    });
  } finally {
    clearTimeout(timer);
    // Not awaited: on Android the subscription stays pending while the system's location dialog is open.
    subscription?.then(
      (stopWatching) => stopWatching(),
      () => undefined,
    );
  }
}

/** Obtains a position for a check-in, prompting for the permission when the system allows it. */
export async function getFreshPosition(location: LocationService): Promise<PositionResult> {
  // iOS reports the permission as denied while location services are off, so they are checked first.
  if (!(await location.hasServicesEnabled())) return { failure: 'services_off' };
  const permission = await location.requestPermission();
  // An approximate fix is kilometres wide, and the system renews it only a few times an hour.
  if (permission === 'approximate') return { failure: 'approximate_only' };
  if (permission !== 'granted') return { failure: 'permission_denied' };

  try {
    const position = await waitForFreshFix(location);
    return position ? { position } : { failure: 'timeout' };
  } catch {
    // Android rejects the subscription when the user declines to turn on a location provider.
    return { failure: 'services_off' };
  }
}
