import {ScrollView, StyleSheet} from 'react-native';
import {Button} from '../basics/Button';
import {IconTile} from '../basics/IconTile';
import {Text} from '../basics/Text';
import {Stack} from '../layout/Containers';
import {Drawing} from './Drawing';

const ICON_CIRCLE_SIZE = 96;

/** A centered picture, title, sentence and action. The picture is an icon when icon is given, else a drawing. */
export function EmptyState({
  title,
  message,
  drawing = 'orders',
  icon,
  tone,
  actionLabel,
  actionIcon,
  actionVariant,
  onAction,
  children,
}) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}>
      {icon ? (
        <IconTile icon={icon} tone={tone} size={ICON_CIRCLE_SIZE} style={styles.iconCircle} />
      ) : (
        <Drawing name={drawing} />
      )}
      <Stack gap={8} style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="secondaryText" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {actionLabel || children ? (
        <Stack gap={8}>
          {actionLabel ? (
            <Button label={actionLabel} icon={actionIcon} variant={actionVariant} onPress={onAction} />
          ) : null}
          {children}
        </Stack>
      ) : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    padding: 16,
    paddingTop: 24,
    paddingBottom: 56,
  },
  iconCircle: {borderRadius: ICON_CIRCLE_SIZE / 2},
  texts: {width: '100%', maxWidth: 320},
});
