import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../basics/Button';
import {getErrorMessage} from '../errorMessages';
import {TextField} from '../inputs/TextField';
import {BottomSheet} from './BottomSheet';
import {ConfirmDialog} from './ConfirmDialog';
import {getDiscardDialogOptions} from './discardDialog';

export function PromptDialog({
  title,
  message,
  label,
  confirmLabel,
  initialValue = '',
  isRequired = true,
  isDestructive = false,
  maxLength,
  multiline = false,
  inputProps,
  onSubmit,
  onResolve,
}) {
  const {t} = useTranslation('common');
  const [text, setText] = useState(initialValue);
  const [errorMessage, setErrorMessage] = useState();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  async function handleSubmit() {
    const trimmedText = text.trim();
    if (isRequired && !trimmedText) {
      setErrorMessage(t('validation.required'));
      return;
    }
    setIsSubmitting(true);
    try {
      await onSubmit?.(trimmedText);
      onResolve(trimmedText);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      setIsSubmitting(false);
    }
  }

  function handleChangeText(changedText) {
    setText(changedText);
    setErrorMessage(undefined);
  }

  if (isConfirmingDiscard) {
    return (
      <ConfirmDialog
        {...getDiscardDialogOptions(t)}
        onResolve={(isConfirmed) => (isConfirmed ? onResolve(null) : setIsConfirmingDiscard(false))}
      />
    );
  }
  return (
    <BottomSheet
      isVisible
      title={title}
      message={message}
      onClose={() => (text === initialValue ? onResolve(null) : setIsConfirmingDiscard(true))}
      footer={
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isSubmitting}
          onPress={handleSubmit}
        />
      }>
      <TextField
        autoFocus
        label={label}
        value={text}
        onChangeText={handleChangeText}
        error={errorMessage}
        isOptional={!isRequired}
        maxLength={maxLength}
        multiline={multiline}
        {...(!multiline && {returnKeyType: 'done', onSubmitEditing: handleSubmit})}
        {...inputProps}
      />
    </BottomSheet>
  );
}
