import {useTranslation} from 'react-i18next';
import {PageIntro} from '../../account/PageIntro';
import {useSessionActions} from '../../account/session/sessionHooks';
import {SubmitErrorBanner} from '../../account/SubmitErrorBanner';
import {useApiForm} from '../../account/useApiForm';
import {useApiRequest} from '../../account/useApiRequest';
import {Button, CardList, CheckRow, FormField, Screen, ScrollBody, useDiscardGuard} from '../../components';
import {ClinicFields} from '../ClinicFields';
import {clinicCreationSchema} from '../clinicSchemas';
import {getDeviceTimeZone} from '../timeZones';

const ICONS_BY_KIND = {practice: 'hospital-building', lab: 'factory'};

function ClinicKindChoice({value, onChange}) {
  const {t} = useTranslation('clinic');
  return (
    <CardList role="radiogroup" aria-label={t('fields.kind')}>
      {Object.entries(ICONS_BY_KIND).map(([kind, icon]) => (
        <CheckRow key={kind} role="radio" icon={icon} title={t(`kind.${kind}`)} subtitle={t(`kindDescription.${kind}`)} isChecked={kind === value} onPress={() => onChange(kind)} />
      ))}
    </CardList>
  );
}

export function CreateClinicScreen() {
  const {t} = useTranslation('clinic');
  const request = useApiRequest();
  const {setAccount} = useSessionActions();
  const {control, submit, submitError, isSubmitting, isDirty} = useApiForm({
    schema: clinicCreationSchema,
    defaultValues: {kind: 'practice', name: '', address: '', phone: '', timeZone: getDeviceTimeZone()},
    onSubmit: async (values) => setAccount(await request('post', '/clinics', values)),
  });
  useDiscardGuard(isDirty);

  return (
    <Screen footer={<Button label={t('create.submit')} isLoading={isSubmitting} onPress={submit} />}>
      <ScrollBody gap={16}>
        <PageIntro title={t('create.title')} message={t('create.message')} />
        <FormField control={control} name="kind" render={(field) => <ClinicKindChoice {...field} />} />
        <ClinicFields control={control} />
        <SubmitErrorBanner error={submitError} />
      </ScrollBody>
    </Screen>
  );
}
