import {useTranslation} from 'react-i18next';
import {PageIntro} from '../../account/PageIntro';
import {useSessionActions} from '../../account/session/sessionHooks';
import {useApiForm} from '../../account/useApiForm';
import {useApiRequest} from '../../account/useApiRequest';
import {Button, FormField, RadioList, Screen, ScrollBody, useDiscardGuard} from '../../components';
import {ClinicFields} from '../ClinicFields';
import {clinicCreationSchema} from '../clinicSchemas';
import {getDeviceTimeZone} from '../timeZones';

const ICONS_BY_KIND = {practice: 'hospital-building', lab: 'factory'};

function ClinicKindChoice(field) {
  const {t} = useTranslation('clinic');
  const options = Object.entries(ICONS_BY_KIND).map(([kind, icon]) => ({
    value: kind,
    icon,
    label: t(`kind.${kind}`),
    description: t(`kindDescription.${kind}`),
  }));
  return <RadioList aria-label={t('fields.kind')} options={options} {...field} />;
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
    <Screen
      error={submitError}
      footer={<Button label={t('create.submit')} isLoading={isSubmitting} onPress={submit} />}>
      <ScrollBody gap={16}>
        <PageIntro title={t('create.title')} message={t('create.message')} />
        <FormField control={control} name="kind" render={(field) => <ClinicKindChoice {...field} />} />
        <ClinicFields control={control} />
      </ScrollBody>
    </Screen>
  );
}
