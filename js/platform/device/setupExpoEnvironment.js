import {Platform} from 'react-native';

// The Expo modules behind three's native canvas read these variables, which only Expo's own Babel preset defines.
process.env.EXPO_OS = Platform.OS;
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// Expo's runtime installs TextDecoder, which three's mesh loaders use. An import would run before the lines above.
require('expo');
