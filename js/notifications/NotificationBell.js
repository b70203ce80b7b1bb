import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../components';
import {useHasUnreadActivity} from './activityHooks';

export function NotificationBell() {
  const {t} = useTranslation('notifications');
  const navigation = useNavigation();
  const hasUnread = useHasUnreadActivity();
  return (
    <IconButton
      icon="bell-outline"
      variant="outline"
      label={t(hasUnread ? 'bell.unread' : 'bell.read')}
      hasBadge={hasUnread}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
