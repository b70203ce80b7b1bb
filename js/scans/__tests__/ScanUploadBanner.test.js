import {fireEvent, screen} from '@testing-library/react-native';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {ScanUploadBanner} from '../ScanUploadBanner';

function renderBanner(uploads, options) {
  return renderScreen(ScanUploadBanner, {props: {scans: uploads.map((upload) => ({upload}))}, ...options});
}

test('shows the progress of the unfinished upload', async () => {
  await renderBanner([
    {state: 'done', progress: 1},
    {state: 'uploading', progress: 0.64},
  ]);

  expect(screen.getByText('Scan is uploading (64%). You can submit when it’s done.')).toBeTruthy();
});

test('says that the upload waits for a connection', async () => {
  await renderBanner([{state: 'waiting', progress: 0}], {isOnline: false});

  expect(screen.getByText(/when you’re back online/)).toBeTruthy();
});

test('retries a failed upload', async () => {
  const retry = jest.fn();
  await renderBanner([{state: 'failed', progress: 0, retry}]);

  fireEvent.press(screen.getByRole('button', {name: 'Retry'}));

  expect(retry).toHaveBeenCalledTimes(1);
});
