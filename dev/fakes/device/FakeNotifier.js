/** Records notifications instead of showing them. A permission request is answered with `permissionResponse`. */
export class FakeNotifier {
  displayedNotifications = [];
  #pressHandlers = new Set();

  constructor({permissionStatus = 'undetermined', permissionResponse = 'granted'} = {}) {
    this.permissionStatus = permissionStatus;
    this.permissionResponse = permissionResponse;
  }

  async getPermissionStatus() {
    return this.permissionStatus;
  }

  async requestPermission() {
    if (this.permissionStatus === 'undetermined') {
      this.permissionStatus = this.permissionResponse;
    }
    return this.permissionStatus;
  }

  async displayNotification(notification) {
    if (this.permissionStatus === 'granted') {
      this.displayedNotifications.push(notification);
    }
  }

  async clearNotifications() {
    this.displayedNotifications = [];
  }

  onNotificationPress(handler) {
    this.#pressHandlers.add(handler);
    return () => this.#pressHandlers.delete(handler);
  }

  pressNotification(notification) {
    this.#pressHandlers.forEach((handler) => handler(notification.data));
  }
}
