import {useTranslation} from 'react-i18next';
import {QueryState, Screen, ScrollBody, Text} from '../../components';
import {useOrderTimeline} from '../orderQueries';
import {OrderTimeline} from './OrderTimeline';

/** The history of a draft that was pulled back from the lab. */
export function OrderTimelineScreen({route}) {
  const {t} = useTranslation('orders');
  const {orderId} = route.params;
  const query = useOrderTimeline(orderId);
  return (
    <Screen title={t('timeline.title')}>
      <QueryState query={query}>
        {(timeline) => (
          <ScrollBody>
            <OrderTimeline orderId={orderId} timeline={timeline} />
            <Text variant="caption" color="secondaryText">
              {t('timeline.draftFootnote')}
            </Text>
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
