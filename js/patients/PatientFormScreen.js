import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, QueryState, Screen, ScrollBody, useDiscardGuard, useSnackbar} from '../components';
import {useDatabase} from '../storage/queryHooks';
import {RemovedFormState} from '../sync/RemovedFormState';
import {useFormDraft} from '../sync/useFormDraft';
import {useWrite} from '../sync/useWrite';
import {useServices} from '../utilities/ServicesContext';
import {useAsyncAction} from '../utilities/useAsyncAction';
import {DuplicatePatientSheet} from './DuplicatePatientSheet';
import {PatientFields} from './PatientFields';
import {queryDuplicatePatients, usePatient} from './patientQueries';
import {EMPTY_PATIENT_VALUES, createPatientSchema, toPatientFormValues} from './patientSchema';

const IDENTITY_FIELDS = ['firstName', 'lastName', 'dob', 'mrn'];
const TEXT_FIELDS = [
  'firstName',
  'lastName',
  'mrn',
  'phone',
  'email',
  'address',
  'payer',
  'materialAllergies',
  'notes',
];

function PatientForm({navigation, patient, nextRoute = 'PatientDetail'}) {
  const {t} = useTranslation('patients');
  const {clock} = useServices();
  const database = useDatabase();
  const write = useWrite();
  const {showError} = useSnackbar();
  const runAction = useAsyncAction(showError);
  const [duplicates, setDuplicates] = useState([]);
  const form = useForm({
    resolver: zodResolver(createPatientSchema(clock.now())),
    defaultValues: patient ? toPatientFormValues(patient) : EMPTY_PATIENT_VALUES,
  });
  const draft = useFormDraft({
    key: `patient:${patient?.id ?? 'new'}`,
    form,
    record: patient,
    toValues: toPatientFormValues,
  });
  const {isDirty, isSubmitting} = form.formState;
  const {allowLeave} = useDiscardGuard(isDirty, {onDiscard: draft.discard});

  async function savePatient(payload) {
    setDuplicates([]);
    const savedPatient = await write((batch) => batch.save('patient', {base: draft.getBase(), payload}));
    draft.markSaved(savedPatient);
    allowLeave();
    if (patient) {
      navigation.goBack();
    } else {
      navigation.replace(nextRoute, {patientId: savedPatient.id});
    }
  }

  async function savePatientUnlessDuplicate(payload) {
    const isIdentityChanged = IDENTITY_FIELDS.some((field) => payload[field] !== patient?.[field]);
    const matches = isIdentityChanged ? await queryDuplicatePatients(database, payload, patient?.id) : [];
    if (matches.length > 0) {
      setDuplicates(matches);
    } else {
      await savePatient(payload);
    }
  }

  function openDuplicate(duplicate) {
    setDuplicates([]);
    navigation.navigate('PatientDetail', {patientId: duplicate.id});
  }

  const submitWith = (handler) => () => runAction(form.handleSubmit(handler));

  return (
    <Screen
      title={patient ? t('form.editTitle') : t('form.newTitle')}
      leading="close"
      footer={
        <Button
          label={t('form.save')}
          isLoading={isSubmitting}
          onPress={patient && !isDirty ? navigation.goBack : submitWith(savePatientUnlessDuplicate)}
        />
      }>
      <ScrollBody gap={16}>
        <PatientFields control={form.control} />
      </ScrollBody>
      <DuplicatePatientSheet
        duplicates={duplicates}
        onOpenPatient={openDuplicate}
        onSave={submitWith(savePatient)}
        onClose={() => setDuplicates([])}
      />
    </Screen>
  );
}

export function PatientFormScreen({navigation, route}) {
  const {t} = useTranslation('patients');
  const {patientId, nextRoute} = route.params ?? {};
  const query = usePatient(patientId);

  if (patientId && !query.data) {
    return (
      <Screen title={t('form.editTitle')} leading="close">
        <QueryState
          query={query}
          removed={
            <RemovedFormState
              title={t('detail.removedTitle')}
              draftKey={`patient:${patientId}`}
              textFields={TEXT_FIELDS}
            />
          }
        />
      </Screen>
    );
  }
  return <PatientForm navigation={navigation} patient={query.data ?? null} nextRoute={nextRoute} />;
}
