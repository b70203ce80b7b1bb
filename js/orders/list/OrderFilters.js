import sumBy from 'lodash/sumBy';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../account/session/sessionHooks';
import {Pills} from '../../components';
import {useSqlQuery} from '../../storage/queryHooks';
import {PRACTICES_QUERY, createStatusCountQuery} from './orderListQueries';
import {ACTIVE_FILTER} from './useOrderSections';

const SHARED_STATUSES = [
  'submitted',
  'in_fabrication',
  'ready',
  'delivery_scheduled',
  'on_hold',
  'delivered',
  'cancelled',
];
const ALL_PRACTICES = 'all';

function appendCount(label, count) {
  return count > 0 ? `${label} ${count}` : label;
}

export function StatusFilter({value, onChange, practiceId}) {
  const {t} = useTranslation('orders');
  const {isLab} = useSession();
  const {data: counts = []} = useSqlQuery(createStatusCountQuery(practiceId));
  const statuses = isLab ? SHARED_STATUSES : ['draft', ...SHARED_STATUSES];
  const options = [
    {value: ACTIVE_FILTER, label: appendCount(t('list.active'), sumBy(counts, 'orderCount'))},
    ...statuses.map((status) => ({
      value: status,
      label: appendCount(t(`common:status.${status}`), counts.find((row) => row.status === status)?.orderCount),
    })),
  ];
  return <Pills isScrollable aria-label={t('list.statusFilter')} options={options} value={value} onChange={onChange} />;
}

/** Lets a lab that serves several practices see one at a time. `value` is a practice's id, or null for all. */
export function PracticeFilter({value, onChange}) {
  const {t} = useTranslation('orders');
  const {data: practices = []} = useSqlQuery(PRACTICES_QUERY);
  if (practices.length < 2 && value === null) {
    return null;
  }
  return (
    <Pills
      isScrollable
      aria-label={t('list.practiceFilter')}
      options={[
        {value: ALL_PRACTICES, label: t('list.allPractices')},
        ...practices.map(({id, name}) => ({value: id, label: name})),
      ]}
      value={value ?? ALL_PRACTICES}
      onChange={(practiceId) => onChange(practiceId === ALL_PRACTICES ? null : practiceId)}
    />
  );
}
