import {useTranslation} from 'react-i18next';

import {useSession} from '../../account/session/sessionHooks';
import {QueryState, RecordRemoved, Screen} from '../../components';
import {AdminOnlyState} from '../AdminOnlyState';
import {useCatalogItems} from '../catalogQueries';
import {CatalogItemForm} from './CatalogItemForm';

/** Route params: {catalogItemId} to edit, {sourceItemId} to duplicate, or neither to add a device. */
export function CatalogItemFormScreen({route}) {
  const {t} = useTranslation('catalog');
  const {isAdmin} = useSession();
  const catalogQuery = useCatalogItems();
  const {catalogItemId, sourceItemId} = route.params;
  const findItem = (id) => catalogQuery.data?.find((item) => item.id === id) ?? null;
  const item = findItem(catalogItemId);

  if (!isAdmin) {
    return <AdminOnlyState />;
  }
  if (!catalogQuery.isSuccess || (catalogItemId && !item)) {
    return (
      <Screen title={t('title')}>
        <QueryState query={catalogQuery}>{() => <RecordRemoved />}</QueryState>
      </Screen>
    );
  }
  return <CatalogItemForm item={item} sourceItem={findItem(sourceItemId)} catalogItems={catalogQuery.data} />;
}
