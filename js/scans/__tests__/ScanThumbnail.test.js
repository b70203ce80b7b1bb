import {screen} from '@testing-library/react-native';
import {createTestScan} from '../../../dev/testing/fixtures';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {ScanThumbnail} from '../ScanThumbnail';

test('names the limb, since the picture does not tell left from right', async () => {
  const scan = createTestScan({side: 'left', format: 'usdz'});

  await renderScreen(ScanThumbnail, {props: {scanId: scan.id}, records: [scan]});

  expect(await screen.findByText('Left leg')).toBeOnTheScreen();
});
