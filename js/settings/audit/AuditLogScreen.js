import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  EmptyState,
  ErrorBanner,
  GroupedList,
  IconButton,
  IconTile,
  Inset,
  ListRow,
  Pills,
  QueryState,
  Screen,
  SelectSheet,
  Text,
} from '../../components';
import {useSqlQuery} from '../../storage/queryHooks';
import {formatTime, formatWeekdayDate, toCalendarDate} from '../../utilities/dates';
import {useServices} from '../../utilities/ServicesContext';
import {AUDIT_CATEGORIES, getActionAppearance} from './auditActions';
import {useAuditEvents} from './useAuditEvents';

const CLINIC_CATEGORIES = ['all', ...Object.keys(AUDIT_CATEGORIES)];
const RECORD_CATEGORIES = ['all', 'changes', 'access'];

function AuditEventRow({event}) {
  const {t} = useTranslation('settings');
  return (
    <ListRow
      accessible
      leading={<IconTile size={36} {...getActionAppearance(event.action)} />}
      title={t([`audit.actions.${event.action}`, 'audit.otherAction'])}
      subtitle={`${event.actorName || t('audit.unknownActor')} · ${formatTime(event.at)}`}>
      {event.recordLabel ? (
        <Text variant="caption" weight="medium">
          {event.recordLabel}
        </Text>
      ) : null}
    </ListRow>
  );
}

function AuditEventList({events, query}) {
  const {t} = useTranslation('settings');
  const now = useServices().clock.now();
  const sections = Object.entries(groupBy(events, (event) => toCalendarDate(event.at))).map(([date, data]) => ({
    key: date,
    title: date === toCalendarDate(now) ? t('common:dates.today') : formatWeekdayDate(date, now),
    data,
  }));
  return (
    <GroupedList
      sections={sections}
      renderItem={({item}) => <AuditEventRow event={item} />}
      onRefresh={query.refetch}
      onEndReached={() => query.hasNextPage && !query.isFetching && !query.isError && query.fetchNextPage()}
      isLoadingMore={query.isFetchingNextPage}
      footer={
        query.isFetchNextPageError && (
          <ErrorBanner
            error={query.error}
            actionLabel={t('common:actions.retry')}
            onAction={() => query.fetchNextPage()}
          />
        )
      }
      empty={<EmptyState icon="history" title={t('audit.emptyTitle')} message={t('audit.emptyMessage')} />}
    />
  );
}

/** Lists who changed, downloaded or printed what. With route.params.recordId, it covers one order or patient. */
export function AuditLogScreen({route}) {
  const recordId = route.params?.recordId;
  const {t} = useTranslation('settings');
  const [category, setCategory] = useState('all');
  const [memberId, setMemberId] = useState();
  const [isChoosingMember, setIsChoosingMember] = useState(false);
  const query = useAuditEvents({recordId, memberId, category});
  const {data: members = []} = useSqlQuery({
    types: ['member'],
    sql: "SELECT data FROM members WHERE state <> 'pending'",
  });
  const memberOptions = sortBy(members, 'displayName').map(({id, displayName}) => ({value: id, label: displayName}));
  const memberName = memberOptions.find(({value}) => value === memberId)?.label;

  return (
    <Screen
      title={t('audit.title')}
      subtitle={query.data?.scopeLabel}
      actions={
        <IconButton
          icon="account-search-outline"
          label={t('audit.filterByPerson')}
          onPress={() => setIsChoosingMember(true)}
        />
      }>
      <Pills
        isScrollable
        aria-label={t('audit.filter')}
        options={(recordId ? RECORD_CATEGORIES : CLINIC_CATEGORIES).map((value) => ({
          value,
          label: t(`audit.categories.${value}`),
        }))}
        value={category}
        onChange={setCategory}
      />
      {memberName ? (
        <Inset>
          <Banner
            tone="primary"
            icon="account-outline"
            message={t('audit.onlyPerson', {name: memberName})}
            actionLabel={t('common:actions.clear')}
            onAction={() => setMemberId(undefined)}
          />
        </Inset>
      ) : null}
      <QueryState query={query}>{({events}) => <AuditEventList events={events} query={query} />}</QueryState>
      <SelectSheet
        isVisible={isChoosingMember}
        onClose={() => setIsChoosingMember(false)}
        title={t('audit.filterByPerson')}
        options={memberOptions}
        value={memberId}
        onSelect={setMemberId}
      />
    </Screen>
  );
}
