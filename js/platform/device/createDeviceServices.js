import Clipboard from '@react-native-clipboard/clipboard';
import {viewDocument} from '@react-native-documents/viewer';
import {Linking} from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import DateTimePicker from 'react-native-modal-datetime-picker';
import {EventStreamPushGateway} from '../../notifications/EventStreamPushGateway';
import {appleSignIn} from './appleSignIn';
import {deviceAuthentication} from './deviceAuthentication';
import {getDeviceName} from './deviceName';
import {toFileUri} from './fileUris';
import {createNotifier} from './notifier';
import {createPickers} from './pickers';
import {createPrinter} from './printer';
import {createSharer} from './sharer';

/** Builds the phone's device services. `files` is the data services' file adapter. */
export function createDeviceServices({files}) {
  const sharer = createSharer(files);
  return {
    appleSignIn,
    clipboard: {setText: async (text) => Clipboard.setString(text)},
    createPushGateway: (eventStream) => new EventStreamPushGateway(eventStream),
    DateTimePicker,
    deviceAuthentication,
    deviceName: getDeviceName(),
    documentViewer: {openFile: ({path, mime}) => viewDocument({uri: toFileUri(path), mimeType: mime})},
    haptics: {
      notifySuccess: () => HapticFeedback.trigger('notificationSuccess'),
      notifyWarning: () => HapticFeedback.trigger('notificationWarning'),
    },
    links: {openUrl: (url) => Linking.openURL(url), openSettings: () => Linking.openSettings()},
    notifier: createNotifier(),
    pickers: createPickers(files),
    printer: createPrinter({files, sharer}),
    sharer,
  };
}
