import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton, Row, Text, Touchable} from '../../components';
import {createStyles} from '../../theme/theme';
import {addCalendarDays, formatShortDate, toCalendarDate} from '../../utilities/dates';
import {useBookedDates} from '../deliveryQueries';

const DAYS_PER_WEEK = 7;

function DayButton({date, isSelected, isToday, isBooked, onPress}) {
  const {t} = useTranslation('deliveries');
  const styles = useStyles();
  const dateText = moment(date).format('dddd, MMMM D');
  const numberColor = isToday ? 'primary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={isBooked ? t('agenda.bookedDay', {date: dateText}) : dateText}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}>
      <Text
        variant="chip"
        weight="regular"
        color={isSelected ? 'onPrimary' : 'secondaryText'}
        maxFontSizeMultiplier={1.2}>
        {moment(date).format('ddd')}
      </Text>
      <Text variant="rowTitle" color={isSelected ? 'onPrimary' : numberColor} maxFontSizeMultiplier={1.4}>
        {moment(date).date()}
      </Text>
      <View style={[styles.dot, isBooked && (isSelected ? styles.selectedDot : styles.bookedDot)]} />
    </Touchable>
  );
}

/** The Monday to Sunday of selectedDate, with a dot under each day that has a delivery. */
export function WeekStrip({selectedDate, today, onSelect}) {
  const {t} = useTranslation('deliveries');
  const styles = useStyles();
  const monday = toCalendarDate(moment(selectedDate).startOf('isoWeek'));
  const {data: bookedDates = []} = useBookedDates(monday, addCalendarDays(monday, DAYS_PER_WEEK));
  const dates = Array.from({length: DAYS_PER_WEEK}, (_, index) => addCalendarDays(monday, index));
  return (
    <View>
      <Row gap={0} style={styles.navigation}>
        <IconButton
          icon="chevron-left"
          label={t('agenda.previousWeek')}
          color="primary"
          onPress={() => onSelect(addCalendarDays(selectedDate, -DAYS_PER_WEEK))}
        />
        <Text
          variant="label"
          color="secondaryText">{`${formatShortDate(monday, monday)} – ${formatShortDate(dates[DAYS_PER_WEEK - 1], monday)}`}</Text>
        <IconButton
          icon="chevron-right"
          label={t('agenda.nextWeek')}
          color="primary"
          onPress={() => onSelect(addCalendarDays(selectedDate, DAYS_PER_WEEK))}
        />
      </Row>
      <View role="radiogroup" aria-label={t('agenda.week')} style={styles.week}>
        {dates.map((date) => (
          <DayButton
            key={date}
            date={date}
            isSelected={date === selectedDate}
            isToday={date === today}
            isBooked={bookedDates.includes(date)}
            onPress={() => onSelect(date)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors, radii}) => ({
  navigation: {justifyContent: 'space-between', marginTop: -8},
  week: {flexDirection: 'row'},
  day: {flex: 1, alignItems: 'center', gap: 2, paddingTop: 9, paddingBottom: 7, borderRadius: radii.button},
  selectedDay: {backgroundColor: colors.primary},
  dot: {width: 5, height: 5, borderRadius: 3},
  bookedDot: {backgroundColor: colors.primary},
  selectedDot: {backgroundColor: colors.onPrimary},
}));
