/**
 * @typedef {{orderNumber: string, status: string}} PushMessage
 *
 * @typedef {object} PushGateway
 * @property {(token: string) => void} register Starts receiving messages for the recipient that token identifies.
 * @property {() => void} unregister
 * @property {(handler: (message: PushMessage) => void) => () => void} onMessage Returns the unsubscribe function.
 */

/**
 * The production PushGateway. It needs no vendor: messages arrive as `push` events of the server's event stream.
 * The stream's session already identifies the recipient, so register() has no token to send.
 * @implements {PushGateway}
 */
export class EventStreamPushGateway {
  #eventStream;
  #handlers = new Set();
  #unsubscribeFromStream = null;

  constructor(eventStream) {
    this.#eventStream = eventStream;
  }

  register() {
    this.unregister();
    this.#unsubscribeFromStream = this.#eventStream.subscribe('push', ({data: {orderNumber, status}}) => {
      this.#handlers.forEach((handler) => handler({orderNumber, status}));
    });
  }

  unregister() {
    this.#unsubscribeFromStream?.();
    this.#unsubscribeFromStream = null;
  }

  onMessage(handler) {
    this.#handlers.add(handler);
    return () => this.#handlers.delete(handler);
  }
}
