import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {BottomSheet, Button} from '../components';
import {useSqlQuery} from '../storage/queryHooks';
import {RejectionSheet} from './rejections/RejectionSheet';
import {updateSyncState} from './syncSlice';

function RemovalSheet({clinicName, unsentCount}) {
  const {t} = useTranslation('sync');
  const dispatch = useDispatch();
  const close = () => dispatch(updateSyncState({removal: null}));
  return (
    <BottomSheet
      isVisible
      onClose={close}
      icon="account-off-outline"
      tone="warning"
      title={t('removal.title', {clinicName})}
      message={t('removal.message', {count: unsentCount})}
      footer={<Button label={t('common:actions.continue')} onPress={close} />}
    />
  );
}

/** Opens a sheet for each new rejection, one at a time, and for the member's removal from the clinic. */
export function SyncNotices() {
  const removal = useSelector((state) => state.sync.removal);
  const isSignedIn = useSelector((state) => state.session.status === 'signedIn');
  return removal ? <RemovalSheet {...removal} /> : isSignedIn && <NextRejectionSheet />;
}

function NextRejectionSheet() {
  const {data: rows} = useSqlQuery({
    types: ['rejectedChange'],
    sql: 'SELECT rejection_id FROM rejected_changes WHERE is_announced = 0 ORDER BY rowid LIMIT 1',
  });
  const rejectionId = rows?.[0]?.rejectionId;
  return rejectionId ? <RejectionSheet key={rejectionId} rejectionId={rejectionId} /> : null;
}
