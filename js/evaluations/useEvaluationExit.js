import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {useDialogs, useSnackbar} from '../components';
import {useWrite} from '../sync/useWrite';

/** Saves the evaluation whenever the user leaves the screen, and handles deleting a draft. */
export function useEvaluationExit({hasChanges, hasInvalidText, saveEvaluation, getBase, discardDraft}) {
  const {t} = useTranslation('evaluations');
  const navigation = useNavigation();
  const write = useWrite();
  const {confirm} = useDialogs();
  const {showError, showSnackbar} = useSnackbar();
  const isDeleted = useRef(false);

  /** Resolves to false when the user chooses to correct invalid text, or when the save fails. */
  async function saveBeforeExit() {
    const canExit =
      !hasInvalidText ||
      (await confirm({
        title: t('exit.title'),
        message: t('exit.message'),
        confirmLabel: t('exit.confirm'),
        cancelLabel: t('exit.cancel'),
        isDestructive: true,
      }));
    if (!canExit) {
      return false;
    }
    try {
      await saveEvaluation();
      discardDraft();
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  usePreventRemove(hasChanges || hasInvalidText, async ({data}) => {
    if (isDeleted.current || (await saveBeforeExit())) {
      navigation.dispatch(data.action);
    }
  });

  async function deleteDraft() {
    const isConfirmed = await confirm({
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('deletion.action'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await write((batch) => batch.remove('evaluation', getBase()));
      isDeleted.current = true;
      discardDraft();
      navigation.goBack();
      showSnackbar(t('deletion.done'));
    } catch (error) {
      showError(error);
    }
  }

  return {saveBeforeExit, deleteDraft};
}
