export const LOCK_TIMEOUT_MINUTES = 5;

const LOCK_TIMEOUT_MS = LOCK_TIMEOUT_MINUTES * 60 * 1000;

/** A negative duration also locks, so that setting the phone's clock back does not avoid the timeout. */
export function hasLockTimeoutElapsed(backgroundedAt, now) {
  const elapsedMs = now - backgroundedAt;
  return elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0;
}
