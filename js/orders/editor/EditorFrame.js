import {useTranslation} from 'react-i18next';
import {Screen} from '../../components';
import {SyncBanner} from '../../sync/SyncBanner';

/** The editor's screen for the states that show no form. */
export function EditorFrame({children}) {
  const {t} = useTranslation('orders');
  return (
    <Screen title={t('editor.title')} leading="close">
      <SyncBanner />
      {children}
    </Screen>
  );
}
