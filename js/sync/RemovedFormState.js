import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Card, EmptyState, RecordRemoved, Text, useSnackbar} from '../components';
import {useServices} from '../utilities/ServicesContext';

/**
 * Replaces a form whose record was deleted on another device, and offers the text that the user had not saved.
 * @param {string} props.draftKey The form's key in useFormDraft.
 * @param {string[]} props.textFields The free-text fields, named as in the form and in the record.
 */
export function RemovedFormState({title, message, draftKey, textFields}) {
  const {t} = useTranslation('sync');
  const {clipboard} = useServices();
  const {showSnackbar, showError} = useSnackbar();
  const draft = useSelector((state) => state.drafts[draftKey]);
  const unsavedText = textFields
    .filter((field) => draft?.values[field] && draft.values[field] !== draft.base?.[field])
    .map((field) => draft.values[field])
    .join('\n');

  if (unsavedText === '') {
    return <RecordRemoved title={title} message={message} />;
  }
  return (
    <EmptyState
      icon="file-hidden"
      tone="neutral"
      title={title}
      message={t('rejection.conflictMessage')}
      actionLabel={t('rejection.copy')}
      actionIcon="content-copy"
      onAction={() => clipboard.setText(unsavedText).then(() => showSnackbar(t('common:copied')), showError)}>
      <Card isPadded>
        <Text selectable>{unsavedText}</Text>
      </Card>
    </EmptyState>
  );
}
