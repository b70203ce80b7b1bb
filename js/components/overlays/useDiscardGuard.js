import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useDialogs} from './DialogProvider';
import {getDiscardDialogOptions} from './discardDialog';

/** Asks before the screen is removed while isDirty. Call the returned allowLeave before navigating after a save. */
export function useDiscardGuard(isDirty, {onDiscard} = {}) {
  const {t} = useTranslation('common');
  const navigation = useNavigation();
  const {confirm} = useDialogs();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(isDirty, async ({data}) => {
    if (isLeaveAllowedRef.current) {
      navigation.dispatch(data.action);
    } else if (await confirm(getDiscardDialogOptions(t))) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  const allowLeave = useCallback(() => {
    isLeaveAllowedRef.current = true;
  }, []);
  return {allowLeave};
}
