/** Builds the system notification for a PushMessage. It shows on a locked phone, so it has no patient data. */
export function buildPushNotification({orderNumber, status}, t) {
  return {
    id: orderNumber,
    title: t('notifications:push.title', {orderNumber}),
    body: t(`notifications:stages.${status}`),
    channelName: t('notifications:push.channelName'),
    data: {orderNumber},
  };
}
