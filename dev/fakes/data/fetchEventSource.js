import {createParser} from 'eventsource-parser';

/** Reads the stream to its end, and returns the response status. */
async function readStream({url, headers, onEvent, signal}) {
  const response = await fetch(url, {headers: {...headers, Accept: 'text/event-stream'}, signal});
  if (response.ok) {
    const parser = createParser({
      onEvent: ({event, data, id}) => onEvent({name: event, data, lastEventId: id ?? null}),
    });
    const decoder = new TextDecoder();
    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      parser.feed(decoder.decode(chunk.value, {stream: true}));
    }
  }
  return response.status;
}

/** The event source service on fetch, for browsers and Node. */
export const fetchEventSource = {
  connect({url, headers, eventNames, onEvent, onClose}) {
    const abortController = new AbortController();
    const {signal} = abortController;
    readStream({url, headers, signal, onEvent: (event) => eventNames.includes(event.name) && onEvent(event)})
      .catch(() => null)
      .then((status) => signal.aborted || onClose(status));
    return () => abortController.abort();
  },
};
