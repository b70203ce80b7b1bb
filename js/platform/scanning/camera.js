import {Camera, useCameraPermission} from 'react-native-vision-camera';

/** The system restarts the camera by itself when the app returns to the foreground. */
const BACKGROUND_INTERRUPTION = 'video-device-not-available-in-background';

/** Shows the back camera until the scan starts. `onStopped` reports that ARKit can take the camera. */
function FramingView({style, isActive, onStarted, onStopped, onError}) {
  /** iOS reports a camera that another app holds, as in Split View, as an interruption and not as an error. */
  function handleInterruption(reason) {
    if (reason !== BACKGROUND_INTERRUPTION) {
      onError(new Error(`the camera session was interrupted: ${reason}`));
    }
  }

  return (
    <Camera
      style={style}
      device="back"
      isActive={isActive}
      onStarted={onStarted}
      onStopped={onStopped}
      onError={onError}
      onInterruptionStarted={handleInterruption}
    />
  );
}

export const camera = {usePermission: useCameraPermission, FramingView};
