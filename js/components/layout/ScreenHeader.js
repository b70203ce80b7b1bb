import {NavigationContext} from '@react-navigation/native';
import {useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CONTROL_HEIGHT, MINIMUM_TOUCH_SIZE} from '../../theme/tokens';
import {IconButton} from '../basics/IconButton';
import {Text} from '../basics/Text';
import {layoutStyles} from './Containers';

const LEADING_ICONS = {back: 'chevron-left', close: 'close'};
const MAX_TITLE_FONT_SCALE = 1.4;

export function ScreenHeader({title, subtitle, leading = 'back', onLeadingPress, actions}) {
  const {t} = useTranslation('common');
  const navigation = useContext(NavigationContext);
  const insets = useSafeAreaInsets();
  // The leading side is as wide as the actions, which centers the title.
  const [actionsWidth, setActionsWidth] = useState(MINIMUM_TOUCH_SIZE);
  return (
    <View style={[layoutStyles.content, styles.header, {marginTop: insets.top}]}>
      <View style={{width: actionsWidth}}>
        {leading !== 'none' && (
          <IconButton
            icon={LEADING_ICONS[leading]}
            label={t(`actions.${leading}`)}
            onPress={() => (onLeadingPress ? onLeadingPress() : navigation.goBack())}
          />
        )}
      </View>
      <View style={styles.titles}>
        {title ? (
          <Text
            role="heading"
            variant="rowTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            align="center">
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="chip"
            weight="regular"
            color="secondaryText"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            align="center">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions} onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', minHeight: CONTROL_HEIGHT + 4, paddingHorizontal: 4},
  actions: {minWidth: MINIMUM_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end'},
  titles: {flex: 1, paddingHorizontal: 4},
});
