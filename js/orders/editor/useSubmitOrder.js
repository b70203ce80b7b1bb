import {useTranslation} from 'react-i18next';
import {useSession} from '../../account/session/sessionHooks';
import {listOrderSides} from '../../catalog/bodyRegions';
import {useDialogs} from '../../components';
import {findMeasurementProblems} from '../../evaluations/measurements/measurementRules';
import {useWrite} from '../../sync/useWrite';
import {useServices} from '../../utilities/ServicesContext';
import {computeMeasurementAgeDays, needsMeasurementConfirmation} from '../orderRules';
import {createOrderSnapshot} from '../orderSnapshot';

/**
 * Returns the function behind Submit. When a requirement is missing it takes the user to that field: through
 * onFieldMissing('side' | 'fabricator') in this form, or onEvaluationIncomplete().
 */
export function useSubmitOrder({order, editor, onFieldMissing, onEvaluationIncomplete, onSubmitted}) {
  const {t} = useTranslation('orders');
  const {member} = useSession();
  const {clock, haptics} = useServices();
  const {confirm} = useDialogs();
  const write = useWrite();
  const {catalogItem, evaluation, fabricator, side} = editor;

  function confirmMeasurements() {
    return confirm({
      icon: 'tape-measure',
      title: t('editor.oldMeasurements.title', {count: computeMeasurementAgeDays(evaluation, clock.now())}),
      message: t('editor.oldMeasurements.message'),
      confirmLabel: t('editor.oldMeasurements.confirm'),
    });
  }

  function addSubmission(batch, areMeasurementsConfirmed) {
    const savedOrder = editor.addSave(batch, {areMeasurementsConfirmed});
    const snapshot = createOrderSnapshot({
      order: savedOrder,
      catalogItem,
      evaluation,
      patient: order.patient,
      clinicianName: member.displayName,
      labName: fabricator.name,
      now: clock.now(),
    });
    batch.command('submitOrder', savedOrder, {evaluation, toStatus: 'submitted', orderFields: {snapshot}});
    return savedOrder;
  }

  return async function submitOrder() {
    if (!listOrderSides(catalogItem.bodyRegion, evaluation.side).includes(side)) {
      onFieldMissing('side');
      return;
    }
    const measurementProblems = findMeasurementProblems(catalogItem, side, evaluation.measurements);
    if (evaluation.status !== 'complete' || measurementProblems.length > 0) {
      haptics.notifyWarning();
      await onEvaluationIncomplete();
      return;
    }
    if (!fabricator?.isAvailable) {
      onFieldMissing('fabricator');
      return;
    }
    const needsConfirmation = needsMeasurementConfirmation(order, evaluation, clock.now());
    if (needsConfirmation && !(await confirmMeasurements())) {
      return;
    }
    editor.draft.markSaved(await write((batch) => addSubmission(batch, needsConfirmation)));
    haptics.notifySuccess();
    onSubmitted();
  };
}
