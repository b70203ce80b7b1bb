import {setTimeout as delay} from 'timers/promises';

const POLL_INTERVAL_MS = 5;

/** Resolves with the first truthy result of checkCondition. */
export async function waitUntil(checkCondition, {timeoutMs = 15_000} = {}) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const result = await checkCondition();
    if (result) {
      return result;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`condition is still false after timeoutMs=${timeoutMs}: ${checkCondition}`);
}
