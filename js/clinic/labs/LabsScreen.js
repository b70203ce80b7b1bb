import {useTranslation} from 'react-i18next';
import {useSession} from '../../account/session/sessionHooks';
import {useApiRequest} from '../../account/useApiRequest';
import {
  Button,
  EmptyState,
  GroupedList,
  ListRow,
  ListSkeleton,
  OverflowMenu,
  QueryState,
  Screen,
  useDialogs,
  useSnackbar,
} from '../../components';
import {useSyncNow} from '../../sync/syncHooks';
import {useServices} from '../../utilities/ServicesContext';
import {useActiveLabLinks} from './labQueries';

function LabRow({labLink}) {
  const {id, labName, labAddress, labPhone} = labLink;
  const {t} = useTranslation('clinic');
  const {isAdmin} = useSession();
  const {links} = useServices();
  const request = useApiRequest();
  const syncNow = useSyncNow();
  const {confirm} = useDialogs();
  const {showSnackbar, showError} = useSnackbar();

  async function unlinkLab() {
    if (
      await confirm({
        title: t('labs.unlinkTitle', {labName}),
        message: t('labs.unlinkMessage'),
        confirmLabel: t('labs.unlink'),
        isDestructive: true,
      })
    ) {
      await request('delete', `/lab-links/${id}`);
      await syncNow();
      showSnackbar(t('labs.unlinked', {labName}));
    }
  }

  const menuItems = [
    labPhone && {
      label: t('labs.call', {labPhone}),
      icon: 'phone-outline',
      onPress: () => links.openUrl(`tel:${labPhone.replace(/[^\d+]/g, '')}`).catch(showError),
    },
    isAdmin && {
      label: t('labs.unlink'),
      icon: 'link-variant-off',
      isDestructive: true,
      onPress: () => unlinkLab().catch(showError),
    },
  ];
  return (
    <ListRow
      icon="factory"
      title={labName}
      subtitle={[labAddress, labPhone].filter(Boolean).join('\n')}
      trailing={<OverflowMenu label={labName} items={menuItems} />}
    />
  );
}

export function LabsScreen({navigation}) {
  const {t} = useTranslation('clinic');
  const query = useActiveLabLinks();
  const syncNow = useSyncNow();
  return (
    <Screen
      title={t('labs.title')}
      footer={<Button icon="plus" label={t('labs.link')} onPress={() => navigation.navigate('LinkLab')} />}>
      <QueryState query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {(labLinks) => (
          <GroupedList
            sections={[{key: 'labs', data: labLinks}]}
            renderItem={({item}) => <LabRow labLink={item} />}
            onRefresh={syncNow}
            empty={<EmptyState icon="factory" title={t('labs.emptyTitle')} message={t('labs.emptyMessage')} />}
          />
        )}
      </QueryState>
    </Screen>
  );
}
