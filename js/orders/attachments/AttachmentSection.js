import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CardList, Section, SelectSheet} from '../../components';
import {useOrderAttachments} from '../orderQueries';
import {AttachmentRow} from './AttachmentRow';
import {useAddAttachment} from './useAddAttachment';

const SOURCE_ICONS = {camera: 'camera-outline', library: 'image-outline', pdf: 'file-document-outline'};

export function AttachmentSection({order, canAdd}) {
  const {t} = useTranslation('orders');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {data: attachments = []} = useOrderAttachments(order.id);
  const addAttachment = useAddAttachment(order.id);

  if (attachments.length === 0 && !canAdd) {
    return null;
  }
  return (
    <Section
      title={t('attachments.title')}
      actionLabel={canAdd ? t('attachments.add') : undefined}
      onAction={() => setIsSheetOpen(true)}
      footnote={attachments.length === 0 ? t('attachments.empty') : undefined}>
      {attachments.length > 0 && (
        <CardList>
          {attachments.map((attachment) => (
            <AttachmentRow key={attachment.id} attachment={attachment} canRemove={order.status === 'draft'} />
          ))}
        </CardList>
      )}
      <SelectSheet
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('attachments.add')}
        options={Object.entries(SOURCE_ICONS).map(([value, icon]) => ({
          value,
          icon,
          label: t(`attachments.sources.${value}`),
        }))}
        onSelect={addAttachment}
      />
    </Section>
  );
}
