import {useTranslation} from 'react-i18next';
import {Icon, Row, Text} from '../components';

/** Marks a record, or its status, that the server has not confirmed. */
export function PendingMark() {
  const {t} = useTranslation('common');
  return (
    <Row gap={4}>
      <Icon name="cloud-upload-outline" size={15} color="secondaryText" />
      <Text variant="caption" color="secondaryText">
        {t('waitingToSend')}
      </Text>
    </Row>
  );
}
