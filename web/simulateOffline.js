// Runs before the app. While the frame page's switch is on, the browser reports no connection and API requests fail.
import {isOfflineSimulated} from './offlineSetting';

/** No blob has this URL, so a request for it fails as a network error without touching the network. */
const UNREACHABLE_URL = `blob:${location.origin}/offline`;

function resolveRequestUrl(url) {
  const isApiRequest = new URL(url, location.href).pathname.startsWith('/api/');
  return isApiRequest && isOfflineSimulated() ? UNREACHABLE_URL : url;
}

const getBrowserOnLine = Object.getOwnPropertyDescriptor(Navigator.prototype, 'onLine').get.bind(navigator);
Object.defineProperty(navigator, 'onLine', {get: () => getBrowserOnLine() && !isOfflineSimulated()});

const openRequest = XMLHttpRequest.prototype.open;
XMLHttpRequest.prototype.open = function (method, url, ...options) {
  return openRequest.call(this, method, resolveRequestUrl(url), ...options);
};

const fetchResource = window.fetch;
window.fetch = (resource, options) =>
  fetchResource(typeof resource === 'string' ? resolveRequestUrl(resource) : resource, options);
