import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {BottomSheet, Button, Row, useConfirmedClose} from '../../components';

/** The frame of the sheet that edits one measurement, option or billing code. It asks before dropping edits. */
export function EntrySheet({title, form, onSave, onRemove, onClose, children}) {
  const {t} = useTranslation('common');
  const {isDirty} = form.formState;
  const closeSheet = useConfirmedClose(isDirty, onClose);

  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={closeSheet}
      footer={
        <Row gap={12}>
          {onRemove && <Button label={t('actions.remove')} variant="dangerText" onPress={onRemove} />}
          <Button
            label={t(onRemove ? 'actions.done' : 'actions.add')}
            style={styles.primaryButton}
            onPress={form.handleSubmit((values) => onSave(values))}
          />
        </Row>
      }>
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({primaryButton: {flex: 1}});
