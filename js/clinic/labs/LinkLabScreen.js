import {useTranslation} from 'react-i18next';
import {useApiForm} from '../../account/useApiForm';
import {useApiRequest} from '../../account/useApiRequest';
import {Button, Screen, ScrollBody, Text, useSnackbar} from '../../components';
import {useSyncNow} from '../../sync/syncHooks';
import {labLinkSchema} from '../clinicSchemas';
import {CodeField} from '../CodeField';

export function LinkLabScreen({navigation}) {
  const {t} = useTranslation('clinic');
  const request = useApiRequest();
  const syncNow = useSyncNow();
  const {showSnackbar} = useSnackbar();
  const {control, submit, submitError, isSubmitting} = useApiForm({
    schema: labLinkSchema,
    defaultValues: {labCode: ''},
    fieldErrorsByCode: {invalid_code: ['labCode', 'clinic:errors.labCodeInvalid']},
    async onSubmit(values) {
      const {labName} = await request('post', '/lab-links', values);
      await syncNow();
      showSnackbar(t('labs.linked', {labName}));
      navigation.goBack();
    },
  });

  return (
    <Screen
      title={t('labs.link')}
      leading="close"
      error={submitError}
      footer={<Button label={t('labs.linkSubmit')} isLoading={isSubmitting} onPress={submit} />}>
      <ScrollBody gap={16}>
        <Text color="secondaryText">{t('labs.linkMessage')}</Text>
        <CodeField
          control={control}
          name="labCode"
          label={t('fields.labCode')}
          hint={t('labs.linkHint')}
          onSubmitEditing={submit}
        />
      </ScrollBody>
    </Screen>
  );
}
