import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useServices} from '../../utilities/ServicesContext';
import {MIN_VERTEX_COUNT} from '../meshFiles/meshLimits';

const INITIAL_STATE = {
  /** framing | starting | scanning | paused | finishing | failed */
  phase: 'framing',
  isCameraRunning: false,
  /** True while the scanner, and not the framing view, holds the camera. */
  isScannerRunning: false,
  isInterrupted: false,
  progress: {pointCount: 0, coverageMask: 0, cameraSector: 0, distanceMm: 0, isMovingTooFast: false, isTracking: false},
};

/** Drives one capture. The framing camera and the scanner cannot run together, so each starts after the other stops. */
export function useCaptureSession(settings) {
  const {files, scanner} = useServices();
  const isFocused = useIsFocused();
  const [state, setState] = useState(INITIAL_STATE);

  const updateState = (changes) => setState((current) => ({...current, ...changes}));
  const changePhase = (fromPhase, toPhase) =>
    setState((current) => (current.phase === fromPhase ? {...current, phase: toPhase} : current));

  useEffect(() => {
    const unsubscribe = scanner.subscribe({
      onProgress: (progress) => updateState({progress}),
      onFailure: () => updateState({phase: 'failed'}),
      onInterruptionChange(isInterrupted) {
        updateState({isInterrupted});
        // The scanner has paused itself. The limb may have moved, so only the user resumes.
        if (isInterrupted) {
          changePhase('scanning', 'paused');
        }
      },
    });
    return () => {
      unsubscribe();
      scanner.cancel();
    };
  }, [scanner]);

  function pause() {
    if (state.phase === 'scanning') {
      scanner.pause();
      changePhase('scanning', 'paused');
    }
  }

  // A pressed notification opens an order over this screen, which stays mounted.
  const pauseFromEffect = useEffectEvent(pause);
  useEffect(() => {
    if (!isFocused) {
      pauseFromEffect();
    }
  }, [isFocused, state.phase]);

  async function handleCameraStopped() {
    updateState({isCameraRunning: false});
    if (state.phase !== 'starting') {
      return;
    }
    try {
      await scanner.start(settings);
      updateState({isScannerRunning: true});
      changePhase('starting', 'scanning');
    } catch {
      updateState({phase: 'failed'});
    }
  }

  return {
    ...state,
    framingViewProps: {
      isActive: isFocused && state.phase === 'framing',
      onStarted: () => updateState({isCameraRunning: true}),
      onStopped: handleCameraStopped,
      onError: () => updateState({phase: 'failed'}),
    },
    start: () => changePhase('framing', 'starting'),
    pause,
    resume() {
      if (state.phase === 'paused' && !state.isInterrupted) {
        scanner.resume();
        changePhase('paused', 'scanning');
      }
    },
    async restart() {
      await scanner.cancel();
      setState(INITIAL_STATE);
    },
    /**
     * Resolves to the path of the OBJ file, or to null if the mesh has too few vertices. After null or a rejection the
     * scan is still available, so the user can continue or retry.
     */
    async finish() {
      const restorePhase = () => changePhase('finishing', state.phase === 'failed' ? 'failed' : 'paused');
      updateState({phase: 'finishing'});
      try {
        const {filePath, vertexCount} = await scanner.finish();
        if (vertexCount >= MIN_VERTEX_COUNT) {
          return filePath;
        }
        await files.removeFile(filePath);
        restorePhase();
        return null;
      } catch (error) {
        restorePhase();
        throw error;
      }
    },
  };
}
