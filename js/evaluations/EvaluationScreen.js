import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {useCatalogItems} from '../catalog/catalogQueries';
import {ErrorState, ListSkeleton, Screen} from '../components';
import {useRecord} from '../storage/queryHooks';
import {RemovedFormState} from '../sync/RemovedFormState';
import {findDevices, findUnsavedStep, getDraftKey, getResumeStep} from './evaluationForm';
import {useEvaluation} from './evaluationQueries';
import {EvaluationStepper} from './EvaluationStepper';
import {EvaluationSummary} from './summary/EvaluationSummary';

function getInitialStep(evaluation, catalogItems, requestedStep) {
  if (!evaluation) {
    return 'patient';
  }
  if (evaluation.status === 'complete') {
    return requestedStep ?? 'summary';
  }
  // The later steps cannot be shown before a side and a device are chosen.
  const resumeStep = getResumeStep(evaluation, findDevices(catalogItems, evaluation.catalogItemIds));
  return resumeStep === 'diagnosis' ? resumeStep : (requestedStep ?? resumeStep);
}

function EvaluationFlow({initialStep, onCreated, ...records}) {
  const [step, setStep] = useState(initialStep);

  function changeStep(nextStep, savedEvaluation) {
    if (savedEvaluation && !records.evaluation) {
      onCreated(savedEvaluation.id, nextStep);
    } else {
      setStep(nextStep);
    }
  }

  if (step === 'summary') {
    return <EvaluationSummary {...records} onEdit={setStep} />;
  }
  return <EvaluationStepper {...records} step={step} onStepChange={changeStep} />;
}

/** Route params: {evaluationId}, or {patientId} for a new evaluation; optionally {step, orderId}. */
export function EvaluationScreen({navigation, route}) {
  const {t} = useTranslation('evaluations');
  const {evaluationId, patientId, orderId, step} = route.params;
  const evaluationQuery = useEvaluation(evaluationId);
  const patientQuery = useRecord('patient', patientId ?? evaluationQuery.data?.patientId);
  const orderQuery = useRecord('order', orderId);
  const catalogQuery = useCatalogItems();
  const draftKey = getDraftKey(evaluationId, patientId);
  // After a restart, the summary would show the saved values and hide the edit that the form draft holds.
  const unsavedStep = useSelector(({drafts}) => drafts[draftKey] && findUnsavedStep(drafts[draftKey]));

  const queries = [evaluationQuery, patientQuery, orderQuery, catalogQuery];
  const failedQuery = queries.find((query) => query.isError);
  const evaluation = evaluationQuery.data;
  const patient = patientQuery.data;
  const renderState = (content) => <Screen title={t('title')}>{content}</Screen>;

  if (failedQuery) {
    return renderState(<ErrorState error={failedQuery.error} onRetry={() => failedQuery.refetch()} />);
  }
  if (queries.some((query) => query.isPending)) {
    return renderState(<ListSkeleton />);
  }
  if ((evaluationId && !evaluation) || !patient || patient.deletedAt) {
    return renderState(
      <RemovedFormState
        title={t('removed.title')}
        message={t('removed.message')}
        draftKey={draftKey}
        textFields={['notes']}
      />,
    );
  }
  return (
    <EvaluationFlow
      key={evaluationId}
      initialStep={getInitialStep(evaluation, catalogQuery.data, step ?? unsavedStep)}
      onCreated={(createdId, nextStep) => navigation.setParams({evaluationId: createdId, step: nextStep})}
      patient={patient}
      evaluation={evaluation}
      catalogItems={catalogQuery.data}
      order={orderQuery.data}
    />
  );
}
