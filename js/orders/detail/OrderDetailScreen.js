import {useTranslation} from 'react-i18next';
import {useSession} from '../../account/session/sessionHooks';
import {Button, OverflowMenu, Screen, ScrollBody, Section} from '../../components';
import {ScanCard} from '../../scans/ScanCard';
import {SyncBanner} from '../../sync/SyncBanner';
import {useSyncNow} from '../../sync/syncHooks';
import {useOrderActions} from '../actions/useOrderActions';
import {AttachmentSection} from '../attachments/AttachmentSection';
import {SubmittedOrderLoader} from '../SubmittedOrderLoader';
import {useLatestDelivery, useOrderTimeline} from '../orderQueries';
import {hasUnresolvedFailure} from '../orderRules';
import {formatOrderNumber} from '../orderText';
import {SourceOrderBanner} from '../SourceOrderBanner';
import {OrderContactsCard} from './OrderContactsCard';
import {OrderNotices} from './OrderNotices';
import {OrderSummaryCard} from './OrderSummaryCard';
import {OrderTimeline} from './OrderTimeline';
import {SpecsCard} from './SpecsCard';

/** Puts the next step of the order and one alternative in the footer, and every other action in the menu. */
function arrangeActions(actions) {
  const primaryAction = actions.advance ?? actions.schedule ?? actions.complete ?? actions.resume ?? actions.repeat;
  const secondaryAction = actions.deliverNow ?? actions.hold;
  const menuActions = Object.values(actions).filter((action) => action !== primaryAction && action !== secondaryAction);
  return {primaryAction, secondaryAction, menuActions};
}

function ScanCardSection({title, scanIds, orderId}) {
  return (
    scanIds.length > 0 && (
      <Section title={title}>
        {scanIds.map((scanId) => (
          <ScanCard key={scanId} scanId={scanId} orderId={orderId} />
        ))}
      </Section>
    )
  );
}

function OrderDetail({order}) {
  const {t} = useTranslation('orders');
  const {isLab} = useSession();
  const syncNow = useSyncNow();
  const {data: timeline = []} = useOrderTimeline(order.id);
  const {data: delivery} = useLatestDelivery(order.id);
  const failedDelivery = hasUnresolvedFailure(delivery, timeline) ? delivery : null;
  const {actions, sheet} = useOrderActions(order, {delivery, isRebooking: failedDelivery !== null});
  const {primaryAction, secondaryAction, menuActions} = arrangeActions(actions);

  return (
    <Screen
      title={formatOrderNumber(order, t)}
      subtitle={
        order.practice ? t('detail.from', {name: order.practice.name}) : t('detail.to', {name: order.snapshot.labName})
      }
      actions={<OverflowMenu items={menuActions} />}
      footer={
        (primaryAction || secondaryAction) && (
          <>
            {secondaryAction && (
              <Button
                {...secondaryAction}
                icon={primaryAction ? undefined : secondaryAction.icon}
                variant="secondary"
              />
            )}
            {primaryAction && <Button {...primaryAction} />}
          </>
        )
      }>
      <SyncBanner />
      <ScrollBody onRefresh={syncNow}>
        <OrderSummaryCard order={order} timeline={timeline} />
        <OrderNotices order={order} failedDelivery={failedDelivery} actions={actions} />
        <SourceOrderBanner order={order} />
        <OrderContactsCard order={order} delivery={delivery} />
        <SpecsCard order={order} />
        <ScanCardSection title={t('detail.moreScans')} scanIds={order.snapshot.scanIds.slice(1)} orderId={order.id} />
        <ScanCardSection title={t('furtherScan.section')} scanIds={order.additionalScanIds} orderId={order.id} />
        <AttachmentSection order={order} canAdd={!isLab} />
        <Section title={t('timeline.title')}>
          <OrderTimeline orderId={order.id} timeline={timeline} />
        </Section>
      </ScrollBody>
      {sheet}
    </Screen>
  );
}

export function OrderDetailScreen({route}) {
  return (
    <SubmittedOrderLoader orderId={route.params.orderId}>
      {(order) => <OrderDetail key={order.id} order={order} />}
    </SubmittedOrderLoader>
  );
}
