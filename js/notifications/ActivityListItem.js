import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ListRow, ORDER_STATUS_APPEARANCE, Text} from '../components';
import {createStyles} from '../theme/theme';
import {formatTimeOrDate} from '../utilities/dates';
import {useServices} from '../utilities/ServicesContext';

function describeActivity(activity, t) {
  if (activity.type === 'comment') {
    return {
      icon: 'comment-text-outline',
      tone: 'primary',
      title: t('commented', {name: activity.authorName}),
      detail: activity.body,
    };
  }
  return {
    ...ORDER_STATUS_APPEARANCE[activity.toStatus],
    title: t(`stages.${activity.toStatus}`),
    detail: [activity.actorName, activity.note].filter(Boolean).join(': '),
  };
}

export function ActivityListItem({activity, isUnread, onPress}) {
  const {t} = useTranslation('notifications');
  const styles = useStyles();
  const {clock} = useServices();
  const {icon, tone, title, detail} = describeActivity(activity, t);
  const subtitle = [activity.order.number, activity.order.snapshot?.deviceName].filter(Boolean).join(' · ');
  const time = formatTimeOrDate(activity.at, clock.now());

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={subtitle}
      aria-label={[isUnread && t('unreadLabel'), title, subtitle, detail, time].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
      trailing={
        <View style={styles.trailing}>
          <Text variant="caption" color="secondaryText">
            {time}
          </Text>
          {isUnread && <View style={styles.unreadMark} />}
        </View>
      }>
      <Text variant="caption" numberOfLines={2}>
        {detail}
      </Text>
    </ListRow>
  );
}

const useStyles = createStyles(({colors}) => ({
  row: {alignItems: 'flex-start'},
  trailing: {alignItems: 'flex-end', gap: 8, paddingTop: 2},
  unreadMark: {width: 10, height: 10, borderRadius: 5, backgroundColor: colors.primary},
}));
