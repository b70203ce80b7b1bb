const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Returns the delay before a retry: it doubles with failureCount (from 1), less a random part of up to half. */
export function computeBackoffMs(failureCount, random) {
  const ceilingMs = Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  const [jitterByte] = random.getBytes(1);
  return Math.round(ceilingMs * (1 - jitterByte / 512));
}
