import {useColorScheme} from 'react-native';

const LIGHT_COLORS = {
  surface: '#FFFFFF',
  fill: '#E8EEEE',
  text: '#0E2425',
  mutedText: '#526869',
  primary: '#087575',
  onPrimary: '#FFFFFF',
};
const DARK_COLORS = {
  surface: '#132324',
  fill: '#223334',
  text: '#E7F1F1',
  mutedText: '#98AFB0',
  primary: '#5ED4D4',
  onPrimary: '#04292A',
};

/** Like a system picker, the fake follows the device's color scheme and works outside the app's theme provider. */
export function usePickerColors() {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
