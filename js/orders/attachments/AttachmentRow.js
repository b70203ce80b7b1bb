import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {Button, IconButton, ListRow, ProgressBar, useDialogs, useSnackbar} from '../../components';
import {useLoadRecordFile, useRecordFile, useUpload} from '../../sync/fileHooks';
import {useWrite} from '../../sync/useWrite';
import {useServices} from '../../utilities/ServicesContext';
import {isImage} from './attachmentRules';

const BYTES_PER_KILOBYTE = 1024;

function formatByteCount(byteCount, t) {
  const kilobyteCount = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  return kilobyteCount < BYTES_PER_KILOBYTE
    ? t('attachments.kilobytes', {size: kilobyteCount})
    : t('attachments.megabytes', {size: (kilobyteCount / BYTES_PER_KILOBYTE).toFixed(1)});
}

export function AttachmentRow({attachment, canRemove}) {
  const {t} = useTranslation('orders');
  const {documentViewer} = useServices();
  const {confirm} = useDialogs();
  const {showError} = useSnackbar();
  const write = useWrite();
  const loadRecordFile = useLoadRecordFile();
  const upload = useUpload(attachment);
  const {data: image} = useRecordFile('attachment', attachment, {enabled: isImage(attachment)});
  const fallbackIcon = isImage(attachment) ? 'image-outline' : 'file-document-outline';

  async function openAttachment() {
    const {path} = await loadRecordFile('attachment', attachment);
    await documentViewer.openFile({path, mime: attachment.mime});
  }

  async function removeAttachment() {
    const isConfirmed = await confirm({
      title: t('attachments.removeTitle', {name: attachment.name}),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await write((batch) => batch.remove('attachment', attachment));
    }
  }

  return (
    <View style={styles.row}>
      <ListRow
        style={styles.details}
        icon={image && isImage(attachment) ? undefined : fallbackIcon}
        leading={
          image && <Image aria-hidden source={{uri: image.uri}} resizeMethod="resize" style={styles.thumbnail} />
        }
        title={attachment.name}
        subtitle={
          upload.state === 'done' ? formatByteCount(attachment.byteCount, t) : t(`attachments.upload.${upload.state}`)
        }
        hasChevron={!canRemove && upload.state !== 'failed'}
        onPress={() => openAttachment().catch(showError)}>
        {upload.state === 'uploading' && (
          <ProgressBar value={upload.progress} label={t('attachments.upload.uploading')} />
        )}
      </ListRow>
      {upload.state === 'failed' && (
        <Button label={t('common:actions.retry')} variant="text" size="small" onPress={upload.retry} />
      )}
      {canRemove && (
        <IconButton
          icon="trash-can-outline"
          color="secondaryText"
          label={t('attachments.remove', {name: attachment.name})}
          onPress={() => removeAttachment().catch(showError)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  details: {flex: 1},
  thumbnail: {width: 44, height: 44, borderRadius: 12},
});
