import {useTranslation} from 'react-i18next';
import {useDialogs, useSnackbar} from '../../components';
import {useStoreFile} from '../../sync/fileHooks';
import {useCreateId, useWrite} from '../../sync/useWrite';
import {useServices} from '../../utilities/ServicesContext';
import {MAX_ATTACHMENT_BYTE_COUNT, findAttachmentError, getAttachmentExtension} from './attachmentRules';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Returns a function that picks a file from 'camera', 'library' or 'pdf' and attaches it to the order. */
export function useAddAttachment(orderId) {
  const {t} = useTranslation('orders');
  const {pickers, links, files} = useServices();
  const storeFile = useStoreFile();
  const createId = useCreateId();
  const write = useWrite();
  const {confirm} = useDialogs();
  const {showSnackbar, showError} = useSnackbar();

  async function attachFile({path, name, mime}) {
    const id = createId();
    const stored = await storeFile({type: 'attachment', id, extension: getAttachmentExtension(mime), sourcePath: path});
    const payload = {orderId, name, mime, byteCount: stored.byteCount, sha256: stored.sha256};
    await write((batch) => batch.append('attachment', {id, payload}));
  }

  async function pickAndAttachFile(source) {
    const file = await (source === 'pdf' ? pickers.pickDocument({kind: 'pdf'}) : pickers.pickImage({source}));
    if (!file) {
      return;
    }
    const error = findAttachmentError(file);
    if (error) {
      const limitMb = MAX_ATTACHMENT_BYTE_COUNT / BYTES_PER_MEGABYTE;
      showSnackbar(t(`attachments.errors.${error}`, {name: file.name, limitMb}));
      await files.removeFile(file.path);
    } else {
      await attachFile(file);
    }
  }

  async function explainCameraRefusal() {
    const shouldOpenSettings = await confirm({
      icon: 'camera-off-outline',
      title: t('attachments.cameraRefusedTitle'),
      message: t('attachments.cameraRefusedMessage'),
      confirmLabel: t('common:actions.openSettings'),
    });
    if (shouldOpenSettings) {
      await links.openSettings();
    }
  }

  return (source) =>
    pickAndAttachFile(source).catch((error) =>
      error.code === 'permission_denied' ? explainCameraRefusal() : showError(error),
    );
}
