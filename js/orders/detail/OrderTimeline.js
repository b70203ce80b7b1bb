import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar, CardList, IconTile, ORDER_STATUS_APPEARANCE, Text} from '../../components';
import {PendingMark} from '../../sync/PendingMark';
import {formatTimeOrDate} from '../../utilities/dates';
import {useServices} from '../../utilities/ServicesContext';
import {getDisplayNameInitials} from '../../utilities/text';
import {formatHoldReason} from '../orderText';
import {CommentComposer} from './CommentComposer';

const MARKER_SIZE = 32;
const ACTION_APPEARANCE = {
  withdrawOrder: {icon: 'undo', tone: 'neutral'},
  resumeOrder: {icon: 'play-outline', tone: 'primary'},
  failDelivery: {icon: 'calendar-alert', tone: 'error'},
  cancelDelivery: {icon: 'calendar-remove-outline', tone: 'neutral'},
  returnOrder: {icon: 'keyboard-return', tone: 'fabrication'},
};

function formatAuthor(name, clinicKind, t) {
  return clinicKind === 'lab' ? t('timeline.labAuthor', {name}) : name;
}

function TimelineEntry({entry, marker, title, byline, body}) {
  const now = useServices().clock.now();
  return (
    <View style={styles.entry}>
      {marker}
      <View style={styles.content}>
        <View style={styles.header}>
          <Text variant="label" style={styles.title}>
            {title}
          </Text>
          <Text variant="caption" color="secondaryText">
            {formatTimeOrDate(entry.at, now)}
          </Text>
        </View>
        {byline ? (
          <Text variant="caption" color="secondaryText">
            {byline}
          </Text>
        ) : null}
        {body ? <Text selectable>{body}</Text> : null}
        {entry.isPending && <PendingMark />}
      </View>
    </View>
  );
}

function EventEntry({event}) {
  const {t} = useTranslation('orders');
  const appearance = ACTION_APPEARANCE[event.action] ?? ORDER_STATUS_APPEARANCE[event.toStatus];
  return (
    <TimelineEntry
      entry={event}
      marker={<IconTile {...appearance} size={MARKER_SIZE} style={styles.roundMarker} />}
      title={t([`timeline.actions.${event.action}`, `timeline.statuses.${event.toStatus}`])}
      byline={formatAuthor(event.actorName, event.actorClinicKind, t)}
      body={formatHoldReason({problem: event.problem, holdReason: event.note}, t)}
    />
  );
}

function CommentEntry({comment}) {
  const {t} = useTranslation('orders');
  return (
    <TimelineEntry
      entry={comment}
      marker={<Avatar initials={getDisplayNameInitials(comment.authorName)} size={MARKER_SIZE} />}
      title={formatAuthor(comment.authorName, comment.authorClinicKind, t)}
      body={comment.body}
    />
  );
}

/** `timeline` is the data of useOrderTimeline. */
export function OrderTimeline({orderId, timeline}) {
  return (
    <CardList>
      {timeline.map((entry) =>
        entry.isComment ? <CommentEntry key={entry.id} comment={entry} /> : <EventEntry key={entry.id} event={entry} />,
      )}
      <CommentComposer orderId={orderId} />
    </CardList>
  );
}

const styles = StyleSheet.create({
  entry: {flexDirection: 'row', gap: 12, paddingHorizontal: 14, paddingVertical: 12},
  roundMarker: {borderRadius: MARKER_SIZE / 2},
  content: {flex: 1, gap: 2},
  header: {flexDirection: 'row', gap: 8},
  title: {flex: 1},
});
