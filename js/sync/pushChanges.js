import {markEntriesApplied, readUnsentEntries} from './outbox';
import {rejectEntry} from './rejectedChanges';

const MAX_BATCH_COUNT = 1000;
const PUSH_TIMEOUT_MS = 60_000;
// The statuses with which the server refuses a request's body without applying any of it.
const REFUSED_BODY_CODES = {413: 'too_large', 422: 'invalid_request'};

/** @returns {Promise<{appliedIds: string[], rejection: {mutationId: string, code: string} | null}>} */
async function sendEntries(api, entries, signal) {
  try {
    const response = await api.post('/sync', `{"mutations":[${entries.map(({json}) => json).join(',')}]}`, {
      headers: {'Content-Type': 'application/json'},
      transformRequest: [],
      timeout: PUSH_TIMEOUT_MS,
      signal,
    });
    return response.data;
  } catch (error) {
    if (error.response?.data?.appliedIds) {
      return error.response.data;
    }
    const code = REFUSED_BODY_CODES[error.response?.status];
    if (!code) {
      throw error;
    }
    // One entry is at fault. Smaller batches isolate it, so that it does not block the others.
    return entries.length === 1
      ? {appliedIds: [], rejection: {mutationId: entries[0].id, code}}
      : sendEntries(api, entries.slice(0, Math.ceil(entries.length / 2)), signal);
  }
}

/**
 * Sends the outbox until nothing is unsent. Throws on a network error, a 429 or a 5xx, and keeps the entries.
 * @param {() => Promise<void>} options.beforeRejection Awaited before a rejection becomes visible. Must not reject.
 */
export async function pushChanges({database, api, signal, beforeRejection}) {
  let entries = await readUnsentEntries(database, MAX_BATCH_COUNT);
  while (entries.length > 0) {
    const {appliedIds, rejection} = await sendEntries(api, entries, signal);
    const sequencesById = new Map(entries.map(({id, sequence}) => [id, sequence]));
    const appliedSequences = appliedIds.map((id) => sequencesById.get(id));
    await database.transaction((transaction) => markEntriesApplied(transaction, appliedSequences));
    if (rejection) {
      await beforeRejection();
      const sequence = sequencesById.get(rejection.mutationId);
      await database.transaction((transaction) => rejectEntry(transaction, sequence, rejection.code));
    }
    entries = await readUnsentEntries(database, MAX_BATCH_COUNT);
  }
}
