/** Never calls its cleanup callback, which the language allows. The canvas disposes three's objects on unmount. */
class InertFinalizationRegistry {
  register() {}

  unregister() {}
}

/** three's WebGLRenderer constructs a FinalizationRegistry, which the Hermes of React Native 0.86 does not have. */
export function installFinalizationRegistry() {
  global.FinalizationRegistry ??= InertFinalizationRegistry;
}
