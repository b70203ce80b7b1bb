import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Card, Row, Stack, Text, useSnackbar} from '../components';
import {useServices} from '../utilities/ServicesContext';

/** Shows an invite code or a lab code with Copy and Share. */
export function CodeCard({code, message, shareText}) {
  const {t} = useTranslation('common');
  const {clipboard, sharer} = useServices();
  const {showSnackbar, showError} = useSnackbar();

  async function copyCode() {
    await clipboard.setText(code);
    showSnackbar(t('copied'));
  }

  return (
    <Card isPadded>
      <Stack>
        <Stack gap={4}>
          <Text
            selectable
            variant="largeTitle"
            color="primary"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.code}>
            {code}
          </Text>
          <Text variant="caption" color="secondaryText" align="center">
            {message}
          </Text>
        </Stack>
        <Row style={styles.buttons}>
          <Button
            size="small"
            variant="secondary"
            icon="content-copy"
            label={t('actions.copy')}
            onPress={copyCode}
            style={styles.button}
          />
          <Button
            size="small"
            variant="secondary"
            icon="export-variant"
            label={t('actions.share')}
            onPress={() => sharer.shareText(shareText).catch(showError)}
            style={styles.button}
          />
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: {letterSpacing: 5, paddingTop: 4},
  buttons: {flexWrap: 'wrap'},
  button: {flexGrow: 1},
});
