import {createContext, useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Text} from '../basics/Text';
import {Inset, layoutStyles, Row} from './Containers';
import {ScreenFrame} from './ScreenFrame';

/** Holds the element that every tab shows under its title. */
export const TabBannerContext = createContext(null);

/** A screen of Home, with a large title. */
export function TabScreen({title, eyebrow, action, floatingButton, children}) {
  const insets = useSafeAreaInsets();
  const banner = useContext(TabBannerContext);
  const header = (
    <Inset style={{paddingTop: insets.top + 12}}>
      <Row style={styles.titleRow}>
        <View style={layoutStyles.fill}>
          {eyebrow ? (
            <Text variant="caption" weight="medium" color="secondaryText" numberOfLines={1}>
              {eyebrow}
            </Text>
          ) : null}
          <Text role="heading" variant="largeTitle" maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        </View>
        {action}
      </Row>
    </Inset>
  );
  return (
    <ScreenFrame header={header} floatingButton={floatingButton}>
      {banner}
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({titleRow: {minHeight: 54, alignItems: 'flex-end'}});
