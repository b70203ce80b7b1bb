/** Adds listener to an EventEmitter and returns the function that removes it. */
export function addListener(emitter, eventName, listener) {
  emitter.on(eventName, listener);
  return () => {
    emitter.off(eventName, listener);
  };
}
