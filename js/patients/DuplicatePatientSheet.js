import {useTranslation} from 'react-i18next';
import {BottomSheet, Button, CardList} from '../components';
import {PatientListItem} from './PatientListItem';

export function DuplicatePatientSheet({duplicates, onOpenPatient, onSave, onClose}) {
  const {t} = useTranslation('patients');
  return (
    <BottomSheet
      isVisible={duplicates.length > 0}
      onClose={onClose}
      icon="account-multiple-outline"
      tone="warning"
      title={t('duplicate.title')}
      message={t('duplicate.message')}
      footer={
        <>
          <Button label={t('duplicate.save')} onPress={onSave} />
          <Button label={t('duplicate.keepEditing')} variant="secondary" onPress={onClose} />
        </>
      }>
      <CardList>
        {duplicates.map((patient) => (
          <PatientListItem key={patient.id} patient={patient} onPress={() => onOpenPatient(patient)} />
        ))}
      </CardList>
    </BottomSheet>
  );
}
