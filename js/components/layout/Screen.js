import {useState} from 'react';
import {View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles} from '../../theme/theme';
import {ButtonRowContext} from '../basics/Button';
import {layoutStyles, Stack} from './Containers';
import {ErrorBanner} from '../states/ErrorBanner';
import {ScreenFrame} from './ScreenFrame';
import {ScreenHeader} from './ScreenHeader';

/**
 * A stack screen: a header, a body, and a row of buttons that stays above the keyboard and the home indicator.
 * error is a failure of the footer's action, and is shown above the buttons.
 */
export function Screen({footer, error, floatingButton, children, ...headerProps}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerContentHeight, setFooterContentHeight] = useState(0);
  const footerHeight = footer ? footerContentHeight : 0;

  return (
    <ScreenFrame
      header={<ScreenHeader {...headerProps} />}
      floatingButton={floatingButton}
      bottomInset={footer ? 0 : insets.bottom}
      footerHeight={footerHeight}
      footer={
        footer ? (
          <KeyboardStickyView offset={{opened: insets.bottom}} style={[styles.footer, {paddingBottom: insets.bottom}]}>
            <Stack
              style={[layoutStyles.content, styles.footerContent]}
              onLayout={(event) => setFooterContentHeight(event.nativeEvent.layout.height)}>
              <ErrorBanner error={error} />
              <View style={styles.buttonRow}>
                <ButtonRowContext.Provider value={true}>{footer}</ButtonRowContext.Provider>
              </View>
            </Stack>
          </KeyboardStickyView>
        ) : null
      }>
      {children}
    </ScreenFrame>
  );
}

const useStyles = createStyles(({colors}) => ({
  footer: {backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border},
  footerContent: {paddingVertical: 12},
  buttonRow: {flexDirection: 'row', gap: 12},
}));
