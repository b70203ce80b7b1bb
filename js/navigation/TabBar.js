import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, Text, Touchable} from '../components';
import {createStyles} from '../theme/theme';
import {CONTENT_MAX_WIDTH} from '../theme/tokens';

/** tabs is a list of {name, icon, selectedIcon, hasBadge}. */
export function TabBar({tabs, selectedName, onSelect}) {
  const {t} = useTranslation('common');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({name, icon, selectedIcon, hasBadge}) => {
          const isSelected = name === selectedName;
          const color = isSelected ? 'primary' : 'secondaryText';
          const label = t(`tabs.${name}`);
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={hasBadge ? t('tabWithBadge', {label}) : label}
              aria-selected={isSelected}
              onPress={() => onSelect(name)}
              style={styles.tab}>
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon name={isSelected ? selectedIcon : icon} size={22} color={color} />
                {hasBadge && <View style={styles.badge} />}
              </View>
              <Text variant="chip" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  bar: {backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border},
  tabs: {flexDirection: 'row', width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center', paddingHorizontal: 8},
  tab: {flex: 1, alignItems: 'center', gap: 4, paddingTop: 8, paddingBottom: 8},
  indicator: {
    width: 56,
    height: 30,
    borderRadius: 15,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  selectedIndicator: {backgroundColor: colors.tint},
  badge: {position: 'absolute', top: 2, right: 13, width: 9, height: 9, borderRadius: 5, backgroundColor: colors.error},
}));
