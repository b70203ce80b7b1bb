export function createFakeCapture({sensorScenario}) {
  return {scanner: {isSupported: () => sensorScenario !== 'none'}};
}
