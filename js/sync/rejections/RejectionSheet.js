import {useTranslation} from 'react-i18next';
import {BottomSheet, Button, Stack, useSnackbar} from '../../components';
import {useRuntime} from '../../storage/RuntimeContext';
import {dismissRejection, markRejectionAnnounced} from '../rejectedChanges';
import {isConflict} from './loadRejection';
import {RejectedItem} from './RejectedItem';
import {describeCause, hasCopyableText, useCopyRejection, useRejection} from './useRejection';

const NOTE_FIELD_KEYS = ['notes', 'note', 'labInstructions', 'fittingNote', 'body'];

function isSingleNote({items}) {
  const fields = items.flatMap((item) => item.ownFields);
  return fields.length === 1 && NOTE_FIELD_KEYS.includes(fields[0].key);
}

function getTexts(rejection, t) {
  const canCopy = hasCopyableText(rejection);
  if (!isConflict(rejection)) {
    return {
      title: t('rejection.droppedTitle'),
      message: describeCause(rejection, t),
      copyLabel: canCopy && t('rejection.copy'),
      closeLabel: t(canCopy ? 'rejection.reviewLater' : 'common:actions.done'),
    };
  }
  const isNote = isSingleNote(rejection);
  return {
    title: t(`rejection.conflictTitles.${isNote ? 'note' : rejection.items[0].recordType}`),
    message: t(canCopy ? 'rejection.conflictMessage' : 'rejection.conflictMessageWithoutText'),
    copyLabel: canCopy && t(isNote ? 'rejection.copyNoteAndReload' : 'rejection.copyAndReload'),
    closeLabel: t('rejection.reload'),
  };
}

/** The reload-or-copy sheet for a conflict, and the notice for a change that the server dropped. */
export function RejectionSheet({rejectionId}) {
  const {t} = useTranslation('sync');
  const {database, reloadEvents} = useRuntime();
  const {showError} = useSnackbar();
  const copyRejection = useCopyRejection();
  const {data: rejection} = useRejection(rejectionId);
  if (!rejection) {
    return null;
  }

  async function reload() {
    for (const {recordType, recordId} of rejection.items) {
      reloadEvents.emit('reload', {recordId, record: await database.getRecord(recordType, recordId)});
    }
    // Answering a conflict settles it. Anything that the clipboard cannot carry stays until the user discards it.
    const hasAttachedContent = rejection.items.some(({fileName, signaturePath}) => fileName || signaturePath);
    const isSettled = isConflict(rejection) ? !hasAttachedContent : !hasCopyableText(rejection);
    await (isSettled ? dismissRejection : markRejectionAnnounced)(database, rejectionId);
  }

  const {title, message, copyLabel, closeLabel} = getTexts(rejection, t);
  return (
    <BottomSheet
      isVisible
      onClose={() => markRejectionAnnounced(database, rejectionId).catch(showError)}
      icon={isConflict(rejection) ? 'sync-alert' : 'cloud-alert'}
      tone="warning"
      title={title}
      message={message}
      footer={
        <>
          {copyLabel && (
            <Button
              label={copyLabel}
              icon="content-copy"
              onPress={() => copyRejection(rejection).then(reload).catch(showError)}
            />
          )}
          <Button
            label={closeLabel}
            variant={copyLabel ? 'secondary' : 'primary'}
            onPress={() => reload().catch(showError)}
          />
        </>
      }>
      <Stack gap={20}>
        {rejection.items.map((item) => (
          <RejectedItem key={item.id} item={item} />
        ))}
      </Stack>
    </BottomSheet>
  );
}
