/**
 * A PushGateway without a server. After register() it emits `script`, a list of `{delayMs, orderNumber, status}`;
 * emitMessage() sends one more.
 */
export class FakePushGateway {
  token = null;
  #script;
  #handlers = new Set();
  #timers = [];

  constructor(script = []) {
    this.#script = script;
  }

  register(token) {
    this.unregister();
    this.token = token;
    this.#timers = this.#script.map(({delayMs, ...message}) => setTimeout(() => this.emitMessage(message), delayMs));
  }

  unregister() {
    this.token = null;
    this.#timers.forEach(clearTimeout);
  }

  onMessage(handler) {
    this.#handlers.add(handler);
    return () => this.#handlers.delete(handler);
  }

  emitMessage(message) {
    if (this.token !== null) {
      this.#handlers.forEach((handler) => handler(message));
    }
  }
}
