import {useTranslation} from 'react-i18next';
import {useDialogs, useSnackbar} from '../../components';
import {useDatabase} from '../../storage/queryHooks';
import {useWrite} from '../../sync/useWrite';

const SUBMITTED_ORDER_SQL = `SELECT id FROM orders
  WHERE evaluation_id = ? AND status <> 'draft'
    AND EXISTS (SELECT 1 FROM json_tree(orders.data) WHERE path IN ('$.scanIds', '$.additionalScanIds') AND atom = ?)
  LIMIT 1`;

/** Returns a function that asks, then deletes a scan. A scan that a lab has received stays. */
export function useDeleteScan() {
  const {t} = useTranslation('scans');
  const {confirm} = useDialogs();
  const {showSnackbar, showError} = useSnackbar();
  const database = useDatabase();
  const write = useWrite();

  return async function deleteScan(scan) {
    try {
      const submittedOrders = await database.query(SUBMITTED_ORDER_SQL, [scan.evaluationId, scan.id]);
      if (submittedOrders.length > 0) {
        showSnackbar(t('section.inSubmittedOrder'));
        return;
      }
      const isConfirmed = await confirm({
        title: t('section.deleteTitle'),
        message: t('section.deleteMessage'),
        confirmLabel: t('common:actions.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await write((batch) => batch.remove('scan', scan));
      }
    } catch (error) {
      showError(error);
    }
  };
}
