import {BottomSheet, Button, useSnackbar} from '../../components';
import {useAsyncAction} from '../../utilities/useAsyncAction';

/** A sheet with a form and one button. It closes once onSubmit has succeeded, and stays open when it fails. */
export function CommandSheet({form, confirmLabel, onSubmit, onClose, children, ...sheetProps}) {
  const {showError} = useSnackbar();
  const runAction = useAsyncAction(showError);

  async function submitAndClose(values) {
    await onSubmit(values);
    onClose();
  }

  return (
    <BottomSheet
      isVisible
      onClose={onClose}
      footer={
        <Button
          label={confirmLabel}
          isLoading={form.formState.isSubmitting}
          onPress={() => runAction(form.handleSubmit(submitAndClose))}
        />
      }
      {...sheetProps}>
      {children}
    </BottomSheet>
  );
}
