import EventSource from 'react-native-sse';

/**
 * react-native-sse reports the end of a stream only by calling open() again, which would reuse an expired token.
 * This subclass closes instead.
 */
class SingleConnectionEventSource extends EventSource {
  hasOpened = false;

  open() {
    if (this.hasOpened) {
      this.close();
    } else {
      this.hasOpened = true;
      super.open();
    }
  }
}

export const eventSource = {
  /** Opens one stream, and returns the function that closes it. onClose(status) runs once if it ends by itself. */
  connect({url, headers, eventNames, onEvent, onClose}) {
    const source = new SingleConnectionEventSource(url, {
      headers,
      pollingInterval: 1,
      timeoutBeforeConnection: 0,
      lineEndingCharacter: '\n',
    });

    function close() {
      source.removeAllEventListeners();
      source.close();
    }

    function handleEnd({xhrStatus = null}) {
      close();
      onClose(xhrStatus);
    }

    eventNames.forEach((name) =>
      source.addEventListener(name, ({data, lastEventId}) => onEvent({name, data, lastEventId})),
    );
    source.addEventListener('error', handleEnd);
    source.addEventListener('close', handleEnd);
    return close;
  },
};
