import {useTranslation} from 'react-i18next';
import {useDialogs} from './DialogProvider';
import {getDiscardDialogOptions} from './discardDialog';

/** Returns a function that calls onClose, after asking whether to discard the input when isDirty is set. */
export function useConfirmedClose(isDirty, onClose) {
  const {t} = useTranslation('common');
  const {confirm} = useDialogs();

  return async function closeUnlessDeclined() {
    if (!isDirty || (await confirm(getDiscardDialogOptions(t)))) {
      onClose();
    }
  };
}
