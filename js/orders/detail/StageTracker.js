import findLast from 'lodash/findLast';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Text} from '../../components';
import {createStyles} from '../../theme/theme';
import {formatShortDate} from '../../utilities/dates';
import {useServices} from '../../utilities/ServicesContext';
import {getStageStatus} from '../orderRules';

const STAGES = ['submitted', 'in_fabrication', 'ready', 'delivery_scheduled', 'delivered'];
const MARKER_SIZE = 22;

function Stage({status, index, currentIndex, event}) {
  const {t} = useTranslation('orders');
  const styles = useStyles();
  const now = useServices().clock.now();
  const isLast = index === STAGES.length - 1;
  const isReached = index <= currentIndex;
  const isCurrent = index === currentIndex && !isLast;
  return (
    <View style={styles.stage}>
      <View style={styles.track}>
        <View style={[styles.line, isReached && styles.reachedLine, index === 0 && styles.hidden]} />
        <View style={[styles.marker, isReached && styles.reachedMarker]}>
          {isCurrent && <View style={styles.dot} />}
          {isReached && !isCurrent && <Icon name="check" size={14} color="onPrimary" />}
        </View>
        <View style={[styles.line, index < currentIndex && styles.reachedLine, isLast && styles.hidden]} />
      </View>
      <Text
        variant="chip"
        color={isReached ? 'text' : 'secondaryText'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}>
        {t(`stages.${status}`)}
      </Text>
      {isReached && event && (
        <Text variant="chip" weight="regular" color="secondaryText" align="center" style={styles.label}>
          {formatShortDate(event.at, now)}
        </Text>
      )}
    </View>
  );
}

/** Shows the five stages of a submitted order, each with the date when the order last reached it. */
export function StageTracker({order, timeline}) {
  const {t} = useTranslation('orders');
  const styles = useStyles();
  const currentIndex = STAGES.indexOf(getStageStatus(order));
  return (
    <View
      accessible
      role="img"
      aria-label={t('stages.progress', {stageNumber: currentIndex + 1, stageCount: STAGES.length})}
      style={styles.tracker}>
      {STAGES.map((status, index) => (
        <Stage
          key={status}
          status={status}
          index={index}
          currentIndex={currentIndex}
          event={findLast(timeline, (entry) => entry.toStatus === status && entry.action !== 'resumeOrder')}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  tracker: {flexDirection: 'row', marginHorizontal: -13, marginTop: 12},
  stage: {flex: 1, alignItems: 'center'},
  track: {flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', marginBottom: 6},
  line: {flex: 1, height: 2, backgroundColor: colors.border},
  reachedLine: {backgroundColor: colors.primary},
  hidden: {opacity: 0},
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.border,
    alignItems: 'center',
    justifyContent: 'center',
  },
  reachedMarker: {borderColor: colors.primary, backgroundColor: colors.primary},
  dot: {width: 8, height: 8, borderRadius: 4, backgroundColor: colors.onPrimary},
  label: {fontSize: 10, lineHeight: 15, letterSpacing: -0.2},
}));
