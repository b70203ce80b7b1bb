// Session storage is shared by the frame page and the app inside it, belongs to one tab, and survives a reload.
const STORAGE_KEY = 'isOfflineSimulated';

export function isOfflineSimulated() {
  return sessionStorage.getItem(STORAGE_KEY) === 'true';
}

export function setOfflineSimulated(isOffline) {
  sessionStorage.setItem(STORAGE_KEY, String(isOffline));
}
