import uniqueId from 'lodash/uniqueId';
import {useSyncExternalStore} from 'react';
import {FakeCameraImage} from './FakeCameraImage';
import {formatScanAsObj, PROGRESS_STEPS} from './legReplay';

const STEP_INTERVAL_MS = 120;
const INTERRUPTION_DURATION_MS = 4000;
const LAST_STEP_INDEX = PROGRESS_STEPS.length - 1;
const FAULT_STEP_INDEX = 11;

/** A scenario stops at `finalStepIndex`, and from then on reports `progress` over that step's values. */
const SCENARIOS = {
  incomplete: {finalStepIndex: 0, progress: {pointCount: 3120}},
  partial: {finalStepIndex: 28},
  tooClose: {finalStepIndex: FAULT_STEP_INDEX, progress: {distanceMm: 240}},
  tooFast: {finalStepIndex: FAULT_STEP_INDEX, progress: {isMovingTooFast: true}},
  trackingLost: {finalStepIndex: FAULT_STEP_INDEX, progress: {isTracking: false}},
};

/** Replays a fused scan of a leg through the interface of js/platform/scanning/scanner.js. */
export function createFakeScanner({files, scenarioName}) {
  const {finalStepIndex = LAST_STEP_INDEX, progress: finalProgress} = SCENARIOS[scenarioName] ?? {};
  const subscribers = new Set();
  let stepIndex = null;
  let timer = null;

  function emit(eventName, value) {
    subscribers.forEach((subscriber) => subscriber[eventName]?.(value));
  }

  function subscribe(subscriber) {
    subscribers.add(subscriber);
    return () => subscribers.delete(subscriber);
  }

  function pause() {
    clearTimeout(timer);
  }

  function resume() {
    pause();
    timer = setTimeout(advanceStep, STEP_INTERVAL_MS);
  }

  function advanceStep() {
    stepIndex = Math.min((stepIndex ?? -1) + 1, finalStepIndex);
    const isFinalStep = stepIndex === finalStepIndex;
    emit('onProgress', {...PROGRESS_STEPS[stepIndex], isTracking: true, ...(isFinalStep && finalProgress)});

    if (stepIndex === FAULT_STEP_INDEX && scenarioName === 'failure') {
      emit('onFailure', 'simulated sensor failure');
    } else if (stepIndex === FAULT_STEP_INDEX && scenarioName === 'interrupted') {
      emit('onInterruptionChange', true);
      timer = setTimeout(() => emit('onInterruptionChange', false), INTERRUPTION_DURATION_MS);
    } else if (!isFinalStep) {
      resume();
    }
  }

  const subscribeToSteps = (onProgress) => subscribe({onProgress});

  function LiveView({style}) {
    return <FakeCameraImage stepIndex={useSyncExternalStore(subscribeToSteps, () => stepIndex)} style={style} />;
  }

  return {
    LiveView,
    subscribe,
    pause,
    resume,
    isSupported: () => scenarioName !== 'none',
    async start() {
      stepIndex = null;
      resume();
    },
    async finish() {
      pause();
      const {objText, vertexCount} = formatScanAsObj(stepIndex ?? 0);
      return {filePath: await files.writeTemporaryFile(`${uniqueId('capture-')}.obj`, objText), vertexCount};
    },
    async cancel() {
      pause();
    },
  };
}
