import {useTranslation} from 'react-i18next';
import {CardList, Section} from '../components';
import {OrderListItem} from './OrderListItem';
import {usePatientOrders} from './orderQueries';

export function PatientOrderSection({patientId}) {
  const {t} = useTranslation('orders');
  const {data: orders = []} = usePatientOrders(patientId);
  if (orders.length === 0) {
    return null;
  }
  return (
    <Section title={t('list.title')}>
      <CardList>
        {orders.map((order) => (
          <OrderListItem key={order.id} order={order} />
        ))}
      </CardList>
    </Section>
  );
}
