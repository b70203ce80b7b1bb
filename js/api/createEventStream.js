import EventEmitter from 'eventemitter3';
import {readValue, writeValue} from '../storage/keyValues';
import {addListener} from '../utilities/addListener';
import {computeBackoffMs} from './backoff';
import {formatAuthorization} from './tokenStore';

const EVENT_NAMES = ['feed', 'push'];
const LAST_EVENT_ID_KEY = 'lastEventId';

/**
 * Keeps GET /events open between start and stop, with a new connection and the current token for each attempt.
 * Subscribers get the server's events, and `denied` when it answers 401 or 403.
 */
export function createEventStream({services: {apiBaseUrl, eventSource, random}, tokenStore, database}) {
  const events = new EventEmitter();
  let attempt = null;
  let failureCount = 0;

  function handleEvent({name, data, lastEventId}) {
    failureCount = 0;
    if (lastEventId && lastEventId !== attempt.lastEventId) {
      attempt.lastEventId = lastEventId;
      database.transaction((transaction) => writeValue(transaction, LAST_EVENT_ID_KEY, lastEventId));
    }
    events.emit(name, {data: JSON.parse(data), lastEventId});
  }

  function handleClose(status) {
    failureCount += 1;
    attempt.retryTimer = setTimeout(connect, computeBackoffMs(failureCount, random));
    if (status === 401 || status === 403) {
      events.emit('denied');
    }
  }

  async function connect() {
    stop();
    const currentAttempt = {};
    attempt = currentAttempt;
    const lastEventId = await readValue(database, LAST_EVENT_ID_KEY);
    if (attempt !== currentAttempt) {
      return;
    }
    attempt.lastEventId = lastEventId;
    attempt.close = eventSource.connect({
      url: `${apiBaseUrl}/events`,
      headers: {
        Authorization: formatAuthorization(tokenStore.getTokens()),
        ...(lastEventId && {'Last-Event-ID': lastEventId}),
      },
      eventNames: EVENT_NAMES,
      onEvent: handleEvent,
      onClose: handleClose,
    });
  }

  function stop() {
    clearTimeout(attempt?.retryTimer);
    attempt?.close?.();
    attempt = null;
  }

  return {start: connect, stop, subscribe: (eventName, listener) => addListener(events, eventName, listener)};
}
