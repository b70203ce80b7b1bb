import {useNavigation} from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {Button, Inset, OverflowMenu, Screen, StepIndicator, useSnackbar} from '../components';
import {formatPatientName} from '../patients/patientText';
import {STEPS} from './evaluationForm';
import {useEvaluationOrders} from './evaluationQueries';
import {DiagnosisStep} from './steps/DiagnosisStep';
import {MeasurementStep} from './steps/MeasurementStep';
import {NotesStep} from './steps/NotesStep';
import {PatientStep} from './steps/PatientStep';
import {ScanStep} from './steps/ScanStep';
import {useEvaluationExit} from './useEvaluationExit';
import {useEvaluationForm} from './useEvaluationForm';

const STEP_COMPONENTS = {
  patient: PatientStep,
  diagnosis: DiagnosisStep,
  measurements: MeasurementStep,
  scan: ScanStep,
  notes: NotesStep,
};

/**
 * The five steps of an evaluation. `order` is the draft order that opened it, if any. onStepChange receives the next
 * step, or 'summary', and the saved evaluation.
 */
export function EvaluationStepper({patient, evaluation, catalogItems, order, step, onStepChange}) {
  const {t} = useTranslation('evaluations');
  const navigation = useNavigation();
  const {showError} = useSnackbar();
  const form = useEvaluationForm({patientId: patient.id, evaluation, catalogItems});
  const {saveBeforeExit, deleteDraft} = useEvaluationExit(form);
  const {data: orders} = useEvaluationOrders(evaluation?.id);
  const [inputsById] = useState(() => new Map());
  const [rejectedStep, setRejectedStep] = useState(null);

  const stepIndex = STEPS.indexOf(step);
  const nextStep = STEPS[stepIndex + 1];
  const StepComponent = STEP_COMPONENTS[step];
  const isReturningToOrder = Boolean(order) && (step === 'measurements' || !nextStep);
  const canDelete = evaluation?.status === 'draft' && orders?.length === 0;
  const isSaved = Boolean(evaluation) && !form.hasChanges && !form.hasInvalidText;
  const patientName = formatPatientName(patient);

  async function saveThen(onSaved, saveOptions) {
    Keyboard.dismiss();
    try {
      onSaved(await form.saveEvaluation(saveOptions));
    } catch (error) {
      showError(error);
    }
  }

  function goToStep(targetStep, saveOptions) {
    return saveThen((savedEvaluation) => onStepChange(targetStep, savedEvaluation), saveOptions);
  }

  function goForward() {
    const invalidStep = STEPS.slice(0, stepIndex + 1).find((name) => !isEmpty(form.stepErrors[name]));
    setRejectedStep(invalidStep);
    if (invalidStep) {
      onStepChange(invalidStep, evaluation);
      inputsById.get(Object.keys(form.stepErrors[invalidStep])[0])?.focus();
    } else if (isReturningToOrder) {
      saveThen(() => navigation.isFocused() && navigation.goBack(), {isCompleting: true});
    } else {
      goToStep(nextStep ?? 'summary', {isCreating: true, isCompleting: !nextStep});
    }
  }

  async function closeStepper() {
    if (order || evaluation?.status !== 'complete') {
      navigation.goBack();
    } else if (await saveBeforeExit()) {
      onStepChange('summary', form.getBase());
    }
  }

  function getForwardLabel() {
    if (isReturningToOrder) {
      return t('stepper.backToOrder');
    }
    return nextStep ? t('stepper.next', {step: t(`steps.${nextStep}`)}) : t('stepper.finish');
  }

  return (
    <Screen
      title={t('title')}
      subtitle={isSaved ? `${patientName} · ${t('common:saved')}` : patientName}
      leading="close"
      onLeadingPress={closeStepper}
      actions={
        <OverflowMenu
          items={[
            canDelete && {
              label: t('deletion.action'),
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: deleteDraft,
            },
          ]}
        />
      }
      footer={
        <>
          {stepIndex > 0 && (
            <Button
              label={t('common:actions.back')}
              variant="secondary"
              isCompact
              onPress={() => goToStep(STEPS[stepIndex - 1])}
            />
          )}
          <Button label={getForwardLabel()} onPress={goForward} />
        </>
      }>
      <Inset>
        <StepIndicator stepCount={STEPS.length} stepIndex={stepIndex} />
      </Inset>
      <StepComponent
        form={form}
        errors={rejectedStep === step ? form.stepErrors[step] : {}}
        inputsById={inputsById}
        patient={patient}
        evaluation={evaluation}
        catalogItems={catalogItems}
        order={order}
      />
    </Screen>
  );
}
