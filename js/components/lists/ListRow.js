import {View} from 'react-native';
import {createStyles} from '../../theme/theme';
import {Icon} from '../basics/Icon';
import {IconTile} from '../basics/IconTile';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';

export function ListRow({
  title,
  subtitle,
  subtitleLineCount,
  icon,
  tone,
  leading,
  trailing,
  value,
  onPress,
  isDestructive = false,
  hasChevron = Boolean(onPress) && !trailing && !isDestructive,
  style,
  children,
  ...containerProps
}) {
  const styles = useStyles();
  const content = (
    <>
      {icon ? (
        <IconTile
          icon={icon}
          tone={isDestructive ? 'error' : tone}
          size={subtitle ? 44 : 36}
          style={!subtitle && styles.smallTile}
        />
      ) : (
        leading
      )}
      <View style={styles.texts}>
        <Text variant="rowTitle" weight={subtitle ? 'semiBold' : 'medium'} color={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondaryText" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {value ? (
        <Text color="secondaryText" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={22} color="secondaryText" />}
    </>
  );

  if (!onPress) {
    return (
      <View style={[styles.row, style]} {...containerProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={[styles.row, style]} pressedStyle={styles.pressed} {...containerProps}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 56, paddingHorizontal: 14, paddingVertical: 12},
  pressed: {backgroundColor: colors.fill},
  smallTile: {marginVertical: -2},
  texts: {flex: 1, gap: 1},
  value: {maxWidth: '45%'},
}));
