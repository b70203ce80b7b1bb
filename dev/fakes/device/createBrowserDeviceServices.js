import {EventStreamPushGateway} from '../../../js/notifications/EventStreamPushGateway';
import {chooseFile, downloadBlob, printInFrame, showNotificationBanner, showSystemDialog} from './browserSystemUi';
import {createDeviceServices} from './createDeviceServices';
import {FakeNotifier} from './FakeNotifier';

const ACCEPTED_FILE_TYPES = {
  image: 'image/jpeg,image/png',
  pdf: 'application/pdf',
  mesh: '.stl,.obj,.ply',
  csv: '.csv',
};

class BrowserNotifier extends FakeNotifier {
  async displayNotification(notification) {
    await super.displayNotification(notification);
    if (this.permissionStatus === 'granted') {
      showNotificationBanner(notification, () => this.pressNotification(notification));
    }
  }
}

async function authenticate({promptMessage}) {
  const pressedLabel = await showSystemDialog({
    title: 'Simulated Face ID',
    message: promptMessage,
    buttonLabels: ['No match', 'Match'],
  });
  return pressedLabel === 'Match';
}

async function openSettings() {
  await showSystemDialog({title: 'System settings', message: 'A phone opens its settings here.', buttonLabels: ['OK']});
}

/**
 * The preview's device services. The page's URL sets the simulated permissions: `notifications=denied`,
 * `camera=denied`, and `biometrics=none` for a phone without device authentication. `banners=off` shows no notifications.
 */
export function createBrowserDeviceServices({files}) {
  const query = new URLSearchParams(location.search);
  const Notifier = query.get('banners') === 'off' ? FakeNotifier : BrowserNotifier;

  async function pickFile(kind) {
    const file = await chooseFile(ACCEPTED_FILE_TYPES[kind]);
    if (!file) {
      return null;
    }
    const path = await files.writeTemporaryFile(file.name, new Uint8Array(await file.arrayBuffer()));
    return {path, name: file.name, mime: file.type || 'application/octet-stream', byteCount: file.size};
  }

  async function pickImage({source}) {
    if (source === 'camera' && query.get('camera') === 'denied') {
      throw Object.assign(new Error('The camera permission is denied.'), {code: 'permission_denied'});
    }
    return pickFile('image');
  }

  async function readBlob({path, mime}) {
    return new Blob([await files.readBytes(path)], {type: mime});
  }

  return {
    ...createDeviceServices(),
    clipboard: {setText: (text) => navigator.clipboard.writeText(text)},
    createPushGateway: (eventStream) => new EventStreamPushGateway(eventStream),
    deviceAuthentication: {isAvailable: async () => query.get('biometrics') !== 'none', authenticate},
    deviceName: `Browser preview (${query.get('device') ?? 'default'})`,
    documentViewer: {
      async openFile(file) {
        window.open(URL.createObjectURL(await readBlob(file)));
      },
    },
    links: {
      async openUrl(url) {
        window.open(url);
      },
      openSettings,
    },
    notifier: new Notifier({permissionStatus: query.get('notifications') ?? 'granted'}),
    pickers: {pickImage, pickDocument: ({kind}) => pickFile(kind)},
    // A browser makes a PDF through its print dialog.
    printer: {printHtml: ({html}) => printInFrame(html), sharePdf: ({html}) => printInFrame(html)},
    sharer: {
      async shareText(text) {
        await showSystemDialog({title: 'Share', message: text, buttonLabels: ['OK']});
      },
      shareFile: async (file) => downloadBlob(await readBlob(file), file.name),
    },
  };
}
