import {Camera, useCameraPermission} from 'react-native-vision-camera';

/** Shows the back camera until the scan starts. `onStopped` reports that ARKit can take the camera. */
function FramingView({style, isActive, onStarted, onStopped, onError}) {
  return (
    <Camera
      style={style}
      device="back"
      isActive={isActive}
      onStarted={onStarted}
      onStopped={onStopped}
      onError={onError}
    />
  );
}

export const camera = {usePermission: useCameraPermission, FramingView};
