import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Button, Row, Stack, StatusChip, Text, useSnackbar} from '../../components';
import {createStyles, useTheme} from '../../theme/theme';
import {formatTimeOrDate} from '../../utilities/dates';
import {useServices} from '../../utilities/ServicesContext';

function VersionPanel({title, isOwn = false, fields, children}) {
  const styles = useStyles();
  return (
    <Stack gap={8} style={[styles.panel, isOwn && styles.ownPanel]}>
      <Text variant="label" color={isOwn ? 'primary' : 'secondaryText'}>
        {title}
      </Text>
      {fields.map(({key, label, text}) => (
        <View key={key}>
          <Text variant="caption" color="secondaryText">
            {label}
          </Text>
          <Text selectable>{text}</Text>
        </View>
      ))}
      {children}
    </Stack>
  );
}

function Signature({path}) {
  const {t} = useTranslation('sync');
  const {colors} = useTheme();
  return (
    <Svg width="100%" height={96} viewBox="0 0 600 240" role="img" aria-label={t('rejection.signature')}>
      <Path d={path} stroke={colors.text} strokeWidth={4} strokeLinecap="round" strokeLinejoin="round" fill="none" />
    </Svg>
  );
}

function ShareFileButton({fileName, payload}) {
  const {t} = useTranslation('sync');
  const {files, sharer} = useServices();
  const {showError} = useSnackbar();

  async function shareFile() {
    const path = await files.getStoredPath(fileName);
    await sharer.shareFile({path, name: payload.name ?? `scan.${payload.format}`, mime: payload.mime ?? 'model/obj'});
  }

  return (
    <Button
      label={t('rejection.shareFile')}
      icon="export-variant"
      variant="secondary"
      size="small"
      onPress={() => shareFile().catch(showError)}
    />
  );
}

/** Shows one rejected mutation: what the user did, the version that is saved, and what the user wrote. */
export function RejectedItem({item}) {
  const {t} = useTranslation('sync');
  const {clock} = useServices();
  const styles = useStyles();
  const {mutation, subject, savedAt, savedStatus, savedFields, ownFields, signaturePath, fileName} = item;
  const isComparison = savedFields?.length > 0;
  const savedTitle = savedAt
    ? t('rejection.savedVersionAt', {time: formatTimeOrDate(savedAt, clock.now())})
    : t('rejection.savedVersion');

  return (
    <Stack gap={8}>
      <View>
        <Text variant="rowTitle">{t(`mutations.${mutation.type}`)}</Text>
        {subject !== '' && (
          <Text variant="caption" color="secondaryText">
            {subject}
          </Text>
        )}
      </View>
      {savedStatus && (savedStatus !== 'draft' || !isComparison) && (
        <Row style={styles.statusRow}>
          <Text color="secondaryText">{t('rejection.currentStatus')}</Text>
          <StatusChip status={savedStatus} />
        </Row>
      )}
      {isComparison && <VersionPanel title={savedTitle} fields={savedFields} />}
      {ownFields.length > 0 && (
        <VersionPanel title={t(isComparison ? 'rejection.ownVersion' : 'rejection.ownEntry')} fields={ownFields} isOwn>
          {signaturePath && <Signature path={signaturePath} />}
          {fileName && <ShareFileButton fileName={fileName} payload={mutation.payload} />}
        </VersionPanel>
      )}
    </Stack>
  );
}

const useStyles = createStyles(({colors, radii}) => ({
  panel: {padding: 14, borderWidth: 1, borderColor: colors.border, borderRadius: radii.card},
  ownPanel: {borderColor: colors.primary},
  statusRow: {flexWrap: 'wrap'},
}));
