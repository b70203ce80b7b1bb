import {Platform} from 'react-native';
import {getDeviceName} from '../deviceName';

afterEach(() => jest.restoreAllMocks());

test('returns the model on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'constants', 'get').mockReturnValue({Model: 'Pixel 9'});

  expect(getDeviceName()).toBe('Pixel 9');
});

test.each([
  [true, 'iPad'],
  [false, 'iPhone'],
])('with isPad %s, returns %s on iOS', (isPad, expected) => {
  jest.spyOn(Platform, 'isPad', 'get').mockReturnValue(isPad);

  expect(getDeviceName()).toBe(expected);
});
