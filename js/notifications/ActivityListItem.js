import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconTile, ORDER_STATUS_APPEARANCE, Row, Text, Touchable} from '../components';
import {createStyles} from '../theme/theme';
import {formatTimeOrDate} from '../utilities/dates';
import {useServices} from '../utilities/ServicesContext';

function describeActivity(activity, t) {
  if (activity.type === 'comment') {
    return {
      icon: 'comment-text-outline',
      tone: 'primary',
      title: t('comment'),
      detail: t('attributedText', {name: activity.authorName, text: activity.body}),
    };
  }
  const {action, toStatus, actorName: name, note: text} = activity;
  return {
    ...ORDER_STATUS_APPEARANCE[toStatus],
    title: t([`orders:timeline.actions.${action}`, `orders:timeline.statuses.${toStatus}`]),
    detail: text ? t('attributedText', {name, text}) : t('actor', {name}),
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
    <Touchable
      aria-label={[isUnread && t('unreadLabel'), title, subtitle, detail, time].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
      pressedStyle={styles.pressed}>
      <View>
        <IconTile icon={icon} tone={tone} />
        {isUnread && <View style={styles.unreadMark} />}
      </View>
      <View style={styles.texts}>
        <Row>
          <Text variant="rowTitle" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <Text
            variant="caption"
            color={isUnread ? 'primary' : 'secondaryText'}
            weight={isUnread ? 'semiBold' : 'regular'}>
            {time}
          </Text>
        </Row>
        <Text variant="caption" color="secondaryText" numberOfLines={1}>
          {subtitle}
        </Text>
        <Text variant="caption" numberOfLines={3}>
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: 12, paddingHorizontal: 14, paddingVertical: 12},
  pressed: {backgroundColor: colors.fill},
  texts: {flex: 1, gap: 2},
  title: {flex: 1},
  unreadMark: {
    position: 'absolute',
    top: -4,
    right: -4,
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));
