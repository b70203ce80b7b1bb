import {fireEvent, render, screen} from '@testing-library/react-native';
import {Camera} from 'react-native-vision-camera';
import {camera} from '../camera';

jest.mock('react-native-vision-camera', () => ({Camera: 'Camera'}));

function interruptCamera(reason) {
  const onError = jest.fn();
  render(<camera.FramingView isActive onError={onError} />);
  fireEvent(screen.UNSAFE_getByType(Camera), 'interruptionStarted', reason);
  return onError;
}

test('reports a camera that another app holds as an error', () => {
  const onError = interruptCamera('video-device-in-use-by-another-client');

  expect(onError).toHaveBeenCalledWith(
    new Error('the camera session was interrupted: video-device-in-use-by-another-client'),
  );
});

test('ignores the interruption of a move to the background', () => {
  const onError = interruptCamera('video-device-not-available-in-background');

  expect(onError).not.toHaveBeenCalled();
});
