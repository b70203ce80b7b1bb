import {useTranslation} from 'react-i18next';
import {useSession} from '../../account/session/sessionHooks';
import {listOrderSides} from '../../catalog/bodyRegions';
import {formatMeasurement} from '../../catalog/measurementUnits';
import {useDialogs} from '../../components';
import {findMeasurementProblems, findUnusualMeasurements} from '../../evaluations/measurements/measurementRules';
import {useWrite} from '../../sync/useWrite';
import {useServices} from '../../utilities/ServicesContext';
import {computeMeasurementAgeDays, needsMeasurementConfirmation} from '../orderRules';
import {createOrderSnapshot} from '../orderSnapshot';
import {formatSidedLabel} from '../orderText';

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

  function confirmUnusualValues(unusualMeasurements) {
    const lines = unusualMeasurements.map(({definition, side: measuredSide, valueMm}) =>
      t('editor.unusualValues.line', {
        label:
          side === 'bilateral' ? formatSidedLabel({label: definition.label, side: measuredSide}, t) : definition.label,
        value: formatMeasurement(valueMm),
        min: definition.minMm,
        max: definition.maxMm,
      }),
    );
    return confirm({
      icon: 'tape-measure',
      title: t('editor.unusualValues.title', {count: lines.length}),
      message: lines.join('\n'),
      confirmLabel: t('editor.unusualValues.confirm'),
      cancelLabel: t('editor.editMeasurements'),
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
    const unusualMeasurements = findUnusualMeasurements(catalogItem, side, evaluation.measurements);
    if (unusualMeasurements.length > 0 && !(await confirmUnusualValues(unusualMeasurements))) {
      await onEvaluationIncomplete();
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
