import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, CardList, ListRow, Row, Section, useDialogs, useSnackbar} from '../../components';
import {useRemoveStoredFile} from '../../sync/fileHooks';
import {useServices} from '../../utilities/ServicesContext';
import {useScanDraft} from '../scanDrafts';
import {formatLimb} from '../scanLabels';
import {isCapturable, useScanSources} from '../useScanSources';
import {ScanRow} from './ScanRow';

/** The scans of one limb, and the ways to add one. `target` is `{evaluationId, bodySegment, side}`. */
export function LimbScans({target, scans, isAddable}) {
  const {t} = useTranslation('scans');
  const [storedDraft, setDraft] = useScanDraft(target);
  // The app can close between saving an accepted scan and clearing its draft.
  const draft = scans.some(({id}) => id === storedDraft?.id) ? null : storedDraft;
  return (
    <Section title={formatLimb(t, target)} footnote={isCapturable(target.bodySegment) ? null : t('section.importOnly')}>
      <CardList>
        {scans.map((scan) => (
          <ScanRow key={scan.id} scan={scan} />
        ))}
        {draft && <UnfinishedScan target={target} draft={draft} onDiscarded={() => setDraft(null)} />}
        {!draft && isAddable && <NewScan target={target} isFirst={scans.length === 0} />}
      </CardList>
    </Section>
  );
}

function NewScan({target, isFirst}) {
  const {t} = useTranslation('scans');
  const {scanner} = useServices();
  const {startCapture, startImport} = useScanSources(target, 'navigate');
  const canCapture = scanner.isSupported() && isCapturable(target.bodySegment);
  const limb = formatLimb(t, target);
  const captureLabel = t(isFirst ? 'section.capture' : 'section.captureAgain');
  return (
    <>
      {isFirst && (
        <ListRow
          icon="cube-scan"
          title={t('section.emptyTitle')}
          subtitle={t(canCapture ? 'section.emptyMessage' : 'section.emptyImportMessage')}
        />
      )}
      <Row style={[styles.actions, !isFirst && styles.separated]}>
        {canCapture && (
          <RowButton
            icon="line-scan"
            label={captureLabel}
            aria-label={`${captureLabel}, ${limb}`}
            onPress={startCapture}
          />
        )}
        <RowButton
          variant={canCapture ? 'outline' : 'secondary'}
          icon="file-import-outline"
          label={t('section.import')}
          aria-label={`${t('section.import')}, ${limb}`}
          onPress={startImport}
        />
      </Row>
    </>
  );
}

function UnfinishedScan({target, draft, onDiscarded}) {
  const {t} = useTranslation('scans');
  const navigation = useNavigation();
  const {confirm} = useDialogs();
  const {showError} = useSnackbar();
  const removeStoredFile = useRemoveStoredFile();

  async function discardDraft() {
    const isConfirmed = await confirm({
      title: t('section.discardTitle'),
      message: t('section.discardMessage'),
      confirmLabel: t('section.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeStoredFile(draft.id).then(onDiscarded, showError);
    }
  }

  return (
    <>
      <ListRow icon="cube-scan" tone="warning" title={t('section.draftTitle')} subtitle={t('section.draftMessage')} />
      <Row style={styles.actions}>
        <RowButton
          label={t('common:actions.continue')}
          onPress={() => navigation.navigate('ScanPreview', {...target, source: draft.source})}
        />
        <RowButton variant="outline" label={t('common:actions.discard')} onPress={discardDraft} />
      </Row>
    </>
  );
}

function RowButton(buttonProps) {
  return <Button variant="secondary" size="small" style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({
  actions: {paddingHorizontal: 14, paddingBottom: 14},
  separated: {paddingTop: 14},
  button: {flex: 1, paddingHorizontal: 4},
});
