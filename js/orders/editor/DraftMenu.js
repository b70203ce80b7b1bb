import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {OverflowMenu, useDialogs, useSnackbar} from '../../components';
import {useWrite} from '../../sync/useWrite';
import {useOrderTimeline} from '../orderQueries';

export function DraftMenu({order, editor, onDeleted}) {
  const {t} = useTranslation('orders');
  const navigation = useNavigation();
  const write = useWrite();
  const {confirm} = useDialogs();
  const {showError} = useSnackbar();
  const {data: timeline = []} = useOrderTimeline(order.id);

  async function deleteDraft() {
    const isConfirmed = await confirm({
      title: t('editor.deleteTitle'),
      message: t('editor.deleteMessage'),
      confirmLabel: t('editor.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await write((batch) => batch.remove('order', editor.draft.getBase()));
      editor.draft.discard();
      onDeleted();
    }
  }

  return (
    <OverflowMenu
      items={[
        timeline.length > 0 && {
          label: t('timeline.title'),
          icon: 'comment-text-outline',
          onPress: () => navigation.navigate('OrderTimeline', {orderId: order.id}),
        },
        {
          label: t('editor.delete'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => deleteDraft().catch(showError),
        },
      ]}
    />
  );
}
