import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, ErrorState, GroupedList, Inset, ListSkeleton, TabScreen} from '../components';
import {usePagedQuery} from '../storage/queryHooks';
import {useSyncNow, useSyncStatus} from '../sync/syncHooks';
import {formatWeekdayDate, toCalendarDate} from '../utilities/dates';
import {useServices} from '../utilities/ServicesContext';
import {formatAgendaDate, groupDeliveriesByDay} from './agenda/agendaSections';
import {DeliveryListItem} from './agenda/DeliveryListItem';
import {WeekStrip} from './agenda/WeekStrip';
import {createAgendaQuery, useOverdueDeliveries} from './deliveryQueries';

const OVERDUE_SECTION_KEY = 'overdue';

function Agenda({startDate, today}) {
  const {t} = useTranslation('deliveries');
  const syncNow = useSyncNow();
  const {isFirstSync} = useSyncStatus();
  const list = usePagedQuery(createAgendaQuery(startDate));
  const {data: overdueDeliveries = []} = useOverdueDeliveries(today);
  const isToday = startDate === today;

  if (list.isError) {
    return <ErrorState onRetry={list.refetch} />;
  }
  if (list.isLoading || (isFirstSync && list.items.length === 0)) {
    return <ListSkeleton />;
  }
  const daySections = groupDeliveriesByDay(list.items).map(({date, data}) => ({
    key: date,
    title: formatAgendaDate(date, today, t),
    data,
  }));
  return (
    <GroupedList
      key={startDate}
      sections={[
        {key: OVERDUE_SECTION_KEY, title: t('agenda.overdue'), data: isToday ? overdueDeliveries : []},
        ...daySections,
      ]}
      renderItem={({item, section}) => (
        <DeliveryListItem delivery={item} hasDate={section.key === OVERDUE_SECTION_KEY} />
      )}
      onEndReached={list.loadNextPage}
      onRefresh={syncNow}
      empty={
        <EmptyState
          drawing="deliveries"
          title={t('agenda.emptyTitle')}
          message={
            isToday ? t('agenda.emptyMessage') : t('agenda.emptyFrom', {date: formatWeekdayDate(startDate, today)})
          }
        />
      }
    />
  );
}

export function DeliveryAgendaScreen() {
  const {t} = useTranslation('deliveries');
  const today = toCalendarDate(useServices().clock.now());
  const [selectedDate, setSelectedDate] = useState(null);
  const startDate = selectedDate ?? today;

  return (
    <TabScreen
      title={t('agenda.title')}
      eyebrow={moment(startDate).format('MMMM YYYY')}
      action={
        <Button label={t('common:dates.today')} variant="outline" size="small" onPress={() => setSelectedDate(null)} />
      }>
      <Inset>
        <WeekStrip selectedDate={startDate} today={today} onSelect={setSelectedDate} />
      </Inset>
      <Agenda startDate={startDate} today={today} />
    </TabScreen>
  );
}
