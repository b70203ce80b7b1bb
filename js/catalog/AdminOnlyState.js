import {useTranslation} from 'react-i18next';

import {EmptyState, Screen} from '../components';

/** Replaces a catalog screen when the member is not, or is no longer, an admin. */
export function AdminOnlyState() {
  const {t} = useTranslation('catalog');
  return (
    <Screen title={t('title')}>
      <EmptyState icon="lock-outline" title={t('adminOnly.title')} message={t('adminOnly.message')} />
    </Screen>
  );
}
