import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorState, ListSkeleton, QueryState, RecordRemoved} from '../../components';
import {RemovedFormState} from '../../sync/RemovedFormState';
import {useSyncStatus} from '../../sync/syncHooks';
import {resolveOrderReferences, useOrder, useOrderReferences} from '../orderQueries';
import {EditorFrame} from './EditorFrame';
import {OrderForm} from './OrderForm';
import {useCreateDraft} from './useCreateDraft';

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

function DraftEditor({order}) {
  const {t} = useTranslation('orders');
  const {isFirstSync} = useSyncStatus();
  const references = useOrderReferences(order.patientId);

  if (!references.data) {
    return (
      <EditorFrame>
        <QueryState query={references} />
      </EditorFrame>
    );
  }
  // The feed is ordered by last change, so the first sync can store a draft before the records that it names.
  const {catalogItem, evaluation} = resolveOrderReferences(order, references.data);
  if (!order.patient || !catalogItem || !evaluation) {
    return (
      <EditorFrame>
        {isFirstSync ? <ListSkeleton /> : <RecordRemoved title={t('editor.incompleteTitle')} />}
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
        <QueryState
          query={query}
          removed={
            <RemovedFormState
              title={t('editor.removedTitle')}
              draftKey={`order:${orderId}`}
              textFields={['labInstructions']}
            />
          }
        />
      </EditorFrame>
    );
  }
  return <DraftEditor key={orderId} order={query.data} />;
}
