import {createContext, useContext, useMemo} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles} from '../../theme/theme';
import {CONTROL_HEIGHT, SCREEN_MARGIN} from '../../theme/tokens';
import {layoutStyles} from './Containers';

const BODY_BOTTOM_PADDING = 24;

const BodyLayoutContext = createContext({bottomPadding: BODY_BOTTOM_PADDING, footerHeight: 0});

/** Returns the padding that lets a scrolling body clear the floating button and home indicator, and the footer's height. */
export function useBodyLayout() {
  return useContext(BodyLayoutContext);
}

/** The layout that Screen and TabScreen share. bottomInset is the safe area that no footer or tab bar covers. */
export function ScreenFrame({header, footer, footerHeight = 0, floatingButton, bottomInset = 0, children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = BODY_BOTTOM_PADDING + bottomInset + (floatingButton ? CONTROL_HEIGHT + SCREEN_MARGIN : 0);
  const bodyLayout = useMemo(() => ({bottomPadding, footerHeight}), [bottomPadding, footerHeight]);
  return (
    <View style={[styles.screen, {paddingLeft: insets.left, paddingRight: insets.right}]}>
      {header}
      <View style={layoutStyles.fill}>
        <BodyLayoutContext.Provider value={bodyLayout}>{children}</BodyLayoutContext.Provider>
        {floatingButton ? (
          <View style={[layoutStyles.content, styles.floatingButton, {bottom: SCREEN_MARGIN + bottomInset}]}>
            {floatingButton}
          </View>
        ) : null}
      </View>
      {footer}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  floatingButton: {position: 'absolute', alignItems: 'flex-end', pointerEvents: 'box-none'},
}));
