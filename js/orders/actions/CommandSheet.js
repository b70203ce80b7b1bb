import {useTranslation} from 'react-i18next';
import {BottomSheet, Button, useDialogs, useSnackbar} from '../../components';
import {getDiscardDialogOptions} from '../../components/overlays/discardDialog';
import {useAsyncAction} from '../../utilities/useAsyncAction';

/** A sheet with a form and one button. It closes once onSubmit has succeeded, and stays open when it fails. */
export function CommandSheet({form, confirmLabel, onSubmit, onClose, children, ...sheetProps}) {
  const {t} = useTranslation('common');
  const {confirm} = useDialogs();
  const {showError} = useSnackbar();
  const runAction = useAsyncAction(showError);
  const {isDirty, isSubmitting} = form.formState;

  async function closeSheet() {
    if (!isDirty || (await confirm(getDiscardDialogOptions(t)))) {
      onClose();
    }
  }

  async function submitAndClose(values) {
    await onSubmit(values);
    onClose();
  }

  return (
    <BottomSheet
      isVisible
      onClose={closeSheet}
      footer={
        <Button
          label={confirmLabel}
          isLoading={isSubmitting}
          onPress={() => runAction(form.handleSubmit(submitAndClose))}
        />
      }
      {...sheetProps}>
      {children}
    </BottomSheet>
  );
}
