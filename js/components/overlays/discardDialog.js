/** Returns the ConfirmDialog options that ask before unsaved input is dropped. */
export function getDiscardDialogOptions(t) {
  return {
    title: t('common:discardChanges.title'),
    message: t('common:discardChanges.message'),
    confirmLabel: t('common:actions.discard'),
    cancelLabel: t('common:discardChanges.keepEditing'),
    isDestructive: true,
  };
}
