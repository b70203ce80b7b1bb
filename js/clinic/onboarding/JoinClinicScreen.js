import {useTranslation} from 'react-i18next';
import {PageIntro} from '../../account/PageIntro';
import {useSessionActions} from '../../account/session/sessionHooks';
import {useApiForm} from '../../account/useApiForm';
import {useApiRequest} from '../../account/useApiRequest';
import {Button, Screen, ScrollBody} from '../../components';
import {joinSchema} from '../clinicSchemas';
import {CodeField} from '../CodeField';

export function JoinClinicScreen() {
  const {t} = useTranslation('clinic');
  const request = useApiRequest();
  const {setAccount} = useSessionActions();
  const {control, submit, submitError, isSubmitting} = useApiForm({
    schema: joinSchema,
    defaultValues: {inviteCode: ''},
    fieldErrorsByCode: {invalid_code: ['inviteCode', 'clinic:errors.inviteCodeInvalid']},
    onSubmit: async (values) => setAccount(await request('post', '/membership', values)),
  });

  return (
    <Screen error={submitError} footer={<Button label={t('join.submit')} isLoading={isSubmitting} onPress={submit} />}>
      <ScrollBody gap={16}>
        <PageIntro title={t('join.title')} message={t('join.message')} />
        <CodeField
          control={control}
          name="inviteCode"
          label={t('fields.inviteCode')}
          hint={t('join.hint')}
          onSubmitEditing={submit}
        />
      </ScrollBody>
    </Screen>
  );
}
