import {useTranslation} from 'react-i18next';
import {Button} from '../basics/Button';
import {BottomSheet} from './BottomSheet';

export function ConfirmDialog({title, message, icon, confirmLabel, cancelLabel, isDestructive = false, onResolve}) {
  const {t} = useTranslation('common');
  return (
    <BottomSheet
      isVisible
      title={title}
      message={message}
      icon={icon}
      tone={isDestructive ? 'error' : 'primary'}
      onClose={() => onResolve(false)}
      footer={
        <>
          <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={() => onResolve(true)} />
          <Button label={cancelLabel ?? t('actions.cancel')} variant="secondary" onPress={() => onResolve(false)} />
        </>
      }
    />
  );
}
