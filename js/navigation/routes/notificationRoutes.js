import {NotificationListScreen} from '../../notifications/NotificationListScreen';

/** Stack screens by route name. */
export const notificationRoutes = {Notifications: NotificationListScreen};
