import {isOfflineSimulated, setOfflineSimulated} from './offlineSetting';

const MIN_FRAMED_WINDOW_WIDTH = 720;

const appUrl = `app.html${location.search}`;

function showFrame() {
  const appFrame = document.querySelector('iframe');
  appFrame.src = appUrl;

  const deviceName = new URLSearchParams(location.search).get('device') ?? 'default';
  document.getElementById('device-name').textContent = deviceName;
  document.getElementById('second-device-link').href = `?device=${encodeURIComponent(`${deviceName}-2`)}`;

  const offlineSwitch = document.getElementById('offline-switch');
  offlineSwitch.checked = isOfflineSimulated();
  offlineSwitch.addEventListener('change', () => {
    setOfflineSimulated(offlineSwitch.checked);
    appFrame.contentWindow.dispatchEvent(new Event(offlineSwitch.checked ? 'offline' : 'online'));
  });
}

if (window.innerWidth < MIN_FRAMED_WINDOW_WIDTH) {
  setOfflineSimulated(false);
  location.replace(appUrl);
} else {
  showFrame();
}
