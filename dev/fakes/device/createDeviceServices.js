import {FakeDateTimePicker} from './dateTimePicker/FakeDateTimePicker';
import {FakeNotifier} from './FakeNotifier';
import {FakePushGateway} from './FakePushGateway';

async function resolveNull() {
  return null;
}

/** Device services that need neither a phone nor a browser. Tests spy on their functions. */
export function createDeviceServices() {
  const pushGateway = new FakePushGateway();
  return {
    appleSignIn: {
      isSupported: true,
      // The server's dev entry accepts tokens of the form fake:SUBJECT:EMAIL.
      requestCredential: async () => ({
        identityToken: 'fake:apple-user-1:casey@icloud.example',
        authorizationCode: 'fake-authorization-code',
        displayName: 'Casey Lindqvist',
      }),
    },
    clipboard: {setText: resolveNull},
    createPushGateway: () => pushGateway,
    DateTimePicker: FakeDateTimePicker,
    deviceAuthentication: {isAvailable: async () => true, authenticate: async () => true},
    deviceName: 'Test phone',
    documentViewer: {openFile: resolveNull},
    haptics: {notifySuccess() {}, notifyWarning() {}},
    links: {openUrl: resolveNull, openSettings: resolveNull},
    notifier: new FakeNotifier(),
    pickers: {pickImage: resolveNull, pickDocument: resolveNull},
    printer: {printHtml: resolveNull, sharePdf: resolveNull},
    sharer: {shareText: resolveNull, shareFile: resolveNull},
  };
}
