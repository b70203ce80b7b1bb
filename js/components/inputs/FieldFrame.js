import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {layoutStyles, Row, Stack} from '../layout/Containers';

/** Puts a label above a control, and its error or hint below. */
export function FieldFrame({label, labelAction, hint, error, isOptional = false, style, children}) {
  const {t} = useTranslation('common');
  return (
    <Stack gap={6} style={style}>
      {label ? (
        <Row style={styles.labelRow}>
          <Text variant="label" style={layoutStyles.fill}>
            {label}
          </Text>
          {isOptional && (
            <Text variant="caption" color="secondaryText">
              {t('optional')}
            </Text>
          )}
          {labelAction}
        </Row>
      ) : null}
      {children}
      {error ? (
        <Row accessible role="alert" aria-live="polite" gap={4} style={styles.message}>
          <Icon name="alert-circle-outline" size={16} color="error" style={styles.errorIcon} />
          <Text variant="caption" weight="medium" color="error" style={layoutStyles.fill}>
            {error}
          </Text>
        </Row>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="secondaryText" style={styles.message}>
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  labelRow: {paddingHorizontal: 2, zIndex: 1},
  message: {paddingHorizontal: 2, alignItems: 'flex-start'},
  errorIcon: {marginTop: 1},
});
