import {useState} from 'react';
import {View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles} from '../../theme/theme';
import {ButtonRowContext} from '../basics/Button';
import {layoutStyles} from './Containers';
import {ScreenFrame} from './ScreenFrame';
import {ScreenHeader} from './ScreenHeader';

/** A stack screen: a header, a body, and a row of buttons that stays above the keyboard and the home indicator. */
export function Screen({footer, floatingButton, children, ...headerProps}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [buttonRowHeight, setButtonRowHeight] = useState(0);
  const footerHeight = footer ? buttonRowHeight : 0;

  return (
    <ScreenFrame
      header={<ScreenHeader {...headerProps} />}
      floatingButton={floatingButton}
      bottomInset={footer ? 0 : insets.bottom}
      footerHeight={footerHeight}
      footer={
        footer ? (
          <KeyboardStickyView offset={{opened: insets.bottom}} style={[styles.footer, {paddingBottom: insets.bottom}]}>
            <View
              style={[layoutStyles.content, styles.buttonRow]}
              onLayout={(event) => setButtonRowHeight(event.nativeEvent.layout.height)}>
              <ButtonRowContext.Provider value={true}>{footer}</ButtonRowContext.Provider>
            </View>
          </KeyboardStickyView>
        ) : null
      }>
      {children}
    </ScreenFrame>
  );
}

const useStyles = createStyles(({colors}) => ({
  footer: {backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border},
  buttonRow: {flexDirection: 'row', gap: 12, paddingVertical: 12},
}));
