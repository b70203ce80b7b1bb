import fieldLimits from '../../api/generated/fieldLimits.json';

export const MAX_ATTACHMENT_BYTE_COUNT = fieldLimits.AttachmentInput.byteCount.maximum;

const EXTENSIONS_BY_MIME = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
  'image/heif': 'heif',
  'image/webp': 'webp',
  'application/pdf': 'pdf',
};

export function getAttachmentExtension(mime) {
  return EXTENSIONS_BY_MIME[mime];
}

export function isImage({mime}) {
  return mime.startsWith('image/');
}

/** @returns {'unsupportedType' | 'empty' | 'tooLarge' | null} A key of `orders:attachments.errors`. */
export function findAttachmentError({mime, byteCount}) {
  if (!getAttachmentExtension(mime)) {
    return 'unsupportedType';
  }
  if (byteCount === 0) {
    return 'empty';
  }
  return byteCount > MAX_ATTACHMENT_BYTE_COUNT ? 'tooLarge' : null;
}
