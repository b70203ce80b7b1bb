import pick from 'lodash/pick';
import {useTranslation} from 'react-i18next';
import {useSession} from '../account/session/sessionHooks';
import {useApiForm} from '../account/useApiForm';
import {useApiRequest} from '../account/useApiRequest';
import {
  Button,
  Card,
  DetailFields,
  ListSkeleton,
  Screen,
  ScrollBody,
  Text,
  useDiscardGuard,
  useSnackbar,
} from '../components';
import {useRecord} from '../storage/queryHooks';
import {useSyncNow} from '../sync/syncHooks';
import {ClinicFields} from './ClinicFields';
import {clinicDetailsSchema} from './clinicSchemas';
import {formatTimeZone} from './timeZones';

function ClinicDetailsForm({clinic, navigation}) {
  const {t} = useTranslation('clinic');
  const request = useApiRequest();
  const syncNow = useSyncNow();
  const {showSnackbar} = useSnackbar();
  const {control, submit, submitError, isSubmitting, isDirty} = useApiForm({
    schema: clinicDetailsSchema,
    defaultValues: pick(clinic, Object.keys(clinicDetailsSchema.shape)),
    async onSubmit(values) {
      await request('patch', '/clinic', values);
      await syncNow();
      showSnackbar(t('common:saved'));
      allowLeave();
      navigation.goBack();
    },
  });
  const {allowLeave} = useDiscardGuard(isDirty);

  return (
    <Screen
      title={t('details.title')}
      error={submitError}
      footer={<Button label={t('details.submit')} isLoading={isSubmitting} onPress={submit} />}>
      <ScrollBody gap={16}>
        <Text color="secondaryText">{t(`details.message.${clinic.kind}`, {orderPrefix: clinic.orderPrefix})}</Text>
        <ClinicFields control={control} />
      </ScrollBody>
    </Screen>
  );
}

function ClinicSummary({clinic}) {
  const {t} = useTranslation('clinic');
  const fields = [
    {label: t('fields.name'), value: clinic.name},
    {label: t('fields.address'), value: clinic.address},
    {label: t('fields.phone'), value: clinic.phone},
    {label: t('fields.timeZone'), value: formatTimeZone(clinic.timeZone)},
  ];
  return (
    <ScrollBody>
      <Card isPadded>
        <DetailFields fields={fields} columnCount={1} />
      </Card>
      <Text variant="caption" color="secondaryText" align="center">
        {t('details.adminOnly')}
      </Text>
    </ScrollBody>
  );
}

export function ClinicDetailsScreen({navigation}) {
  const {t} = useTranslation('clinic');
  const session = useSession();
  const {data: clinic} = useRecord('clinic', session.clinic?.id);
  if (clinic && session.isAdmin) {
    return <ClinicDetailsForm clinic={clinic} navigation={navigation} />;
  }
  return (
    <Screen title={t('details.title')}>
      {clinic ? <ClinicSummary clinic={clinic} /> : <ListSkeleton rowCount={3} />}
    </Screen>
  );
}
