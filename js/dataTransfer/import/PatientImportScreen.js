import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, CardList, getErrorMessage, ListRow, Screen, ScrollBody, Text} from '../../components';
import {SyncBanner} from '../../sync/SyncBanner';
import {useSyncStatus} from '../../sync/syncHooks';
import {ImportFileError} from './csvTable';
import {ImportReview} from './ImportReview';
import {useImportFile} from './useImportFile';

const ICONS_BY_STEP = {
  choose: 'file-delimited-outline',
  review: 'table-search',
  confirm: 'account-multiple-check-outline',
};

export function PatientImportScreen() {
  const {t} = useTranslation('dataTransfer');
  const {isFirstSync} = useSyncStatus();
  const [file, setFile] = useState(null);
  const {mutate: pickFile, isPending, error} = useImportFile(setFile);

  if (file) {
    return <ImportReview file={file} onDiscard={() => setFile(null)} />;
  }
  return (
    <Screen
      title={t('import.title')}
      footer={
        <Button
          label={t('import.chooseFile')}
          isLoading={isPending}
          isDisabled={isFirstSync}
          onPress={() => pickFile()}
        />
      }>
      <SyncBanner />
      <ScrollBody>
        {isFirstSync && <Banner message={t('firstSyncPending')} />}
        {error && (
          <Banner
            tone="error"
            message={
              error instanceof ImportFileError ? t(`fileErrors.${error.code}`, error.details) : getErrorMessage(error)
            }
          />
        )}
        <Text color="secondaryText">{t('import.message')}</Text>
        <CardList>
          {Object.entries(ICONS_BY_STEP).map(([step, icon]) => (
            <ListRow
              key={step}
              icon={icon}
              title={t(`import.steps.${step}Title`)}
              subtitle={t(`import.steps.${step}Message`)}
            />
          ))}
        </CardList>
      </ScrollBody>
    </Screen>
  );
}
