import {BottomSheet, Button, useConfirmedClose, useSnackbar} from '../../components';
import {useAsyncAction} from '../../utilities/useAsyncAction';

/** A sheet with a form and one button. It closes once onSubmit has succeeded, and stays open when it fails. */
export function CommandSheet({form, confirmLabel, onSubmit, onClose, children, ...sheetProps}) {
  const {showError} = useSnackbar();
  const runAction = useAsyncAction(showError);
  const {isDirty, isSubmitting} = form.formState;
  const closeSheet = useConfirmedClose(isDirty, onClose);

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
