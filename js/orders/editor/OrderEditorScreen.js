import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, ErrorState, ListSkeleton, QueryState, RecordRemoved, Screen} from '../../components';
import {useOrder, useOrderReferences} from '../orderQueries';
import {OrderForm} from './OrderForm';
import {useCreateDraft} from './useCreateDraft';

function EditorFrame({children}) {
  const {t} = useTranslation('orders');
  return (
    <Screen title={t('editor.title')} leading="close">
      {children}
    </Screen>
  );
}

function DraftCreator({navigation, evaluationId, catalogItemId}) {
  const {mutate, isError} = useMutation({
    mutationFn: useCreateDraft(),
    onSuccess: (draft) => navigation.setParams({orderId: draft.id}),
  });

  useEffect(() => mutate({evaluationId, catalogItemId}), [mutate, evaluationId, catalogItemId]);

  return (
    <EditorFrame>
      {isError ? <ErrorState onRetry={() => mutate({evaluationId, catalogItemId})} /> : <ListSkeleton />}
    </EditorFrame>
  );
}

function DraftEditor({navigation, order}) {
  const {t} = useTranslation('orders');
  const references = useOrderReferences(order.patientId);

  if (order.status !== 'draft') {
    return (
      <EditorFrame>
        <EmptyState
          icon="lock-outline"
          title={t('editor.lockedTitle')}
          message={t('editor.lockedMessage')}
          actionLabel={t('editor.viewOrder')}
          onAction={() => navigation.replace('OrderDetail', {orderId: order.id})}
        />
      </EditorFrame>
    );
  }
  if (!references.data) {
    return (
      <EditorFrame>
        <QueryState query={references} />
      </EditorFrame>
    );
  }
  return <OrderForm order={order} references={references.data} />;
}

/** Edits the draft `orderId`, or first creates the draft for `evaluationId` and `catalogItemId`. */
export function OrderEditorScreen({navigation, route}) {
  const {t} = useTranslation('orders');
  const {orderId, evaluationId, catalogItemId} = route.params;
  const query = useOrder(orderId);

  if (!orderId) {
    return <DraftCreator navigation={navigation} evaluationId={evaluationId} catalogItemId={catalogItemId} />;
  }
  if (!query.data) {
    return (
      <EditorFrame>
        <QueryState query={query} removed={<RecordRemoved title={t('editor.removedTitle')} />} />
      </EditorFrame>
    );
  }
  return <DraftEditor key={orderId} navigation={navigation} order={query.data} />;
}
