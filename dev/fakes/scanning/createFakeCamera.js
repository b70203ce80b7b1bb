import {useEffect, useEffectEvent, useState} from 'react';
import {FakeCameraImage} from './FakeCameraImage';

function FramingView({style, isActive, onStarted, onStopped}) {
  const reportRunningState = useEffectEvent(() => (isActive ? onStarted() : onStopped()));
  useEffect(() => {
    reportRunningState();
  }, [isActive]);
  return <FakeCameraImage stepIndex={null} style={style} />;
}

/** `initialPermission` is granted, denied or undetermined. A request for an undetermined permission is granted. */
export function createFakeCamera(initialPermission) {
  function usePermission() {
    const [permission, setPermission] = useState(initialPermission);
    return {
      hasPermission: permission === 'granted',
      canRequestPermission: permission === 'undetermined',
      requestPermission: async () => setPermission(permission === 'denied' ? 'denied' : 'granted'),
    };
  }
  return {usePermission, FramingView};
}
