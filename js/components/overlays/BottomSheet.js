import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {Portal} from 'react-native-paper';
import Animated, {FadeIn, FadeOut, SlideInDown, SlideOutDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, ThemeContext, useTheme} from '../../theme/theme';
import {CONTENT_MAX_WIDTH, SCREEN_MARGIN} from '../../theme/tokens';
import {IconButton} from '../basics/IconButton';
import {IconTile} from '../basics/IconTile';
import {Text} from '../basics/Text';
import {layoutStyles, Row, Stack} from '../layout/Containers';
import {useHardwareBackPress} from '../useHardwareBackPress';
import {useSheetRegistration} from './SheetHost';

const ENTER_DURATION_MS = 240;
const EXIT_DURATION_MS = 180;

function SheetHeader({title, icon, tone, onClose}) {
  const {t} = useTranslation('common');
  const styles = useStyles();
  const heading = (
    <Text role="heading" variant="heading" numberOfLines={3} maxFontSizeMultiplier={1.5}>
      {title}
    </Text>
  );
  return (
    <Stack style={styles.header}>
      <Row>
        <View style={layoutStyles.fill}>{icon ? <IconTile icon={icon} tone={tone} /> : heading}</View>
        {onClose && (
          <IconButton
            icon="close"
            label={t('actions.close')}
            color="secondaryText"
            onPress={onClose}
            style={styles.closeButton}
          />
        )}
      </Row>
      {icon && heading}
    </Stack>
  );
}

function SheetLayout({title, message, icon, tone, onClose, footer, isScrollable = true, isTall = false, children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const body = (
    <>
      {message ? <Text color="secondaryText">{message}</Text> : null}
      {children}
    </>
  );
  return (
    <View style={StyleSheet.absoluteFill}>
      <Animated.View
        entering={FadeIn.duration(ENTER_DURATION_MS)}
        exiting={FadeOut.duration(EXIT_DURATION_MS)}
        style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={layoutStyles.fill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, {paddingTop: insets.top + 24}]}>
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          entering={SlideInDown.duration(ENTER_DURATION_MS)}
          exiting={SlideOutDown.duration(EXIT_DURATION_MS)}
          style={[styles.sheet, isTall && layoutStyles.grow, {paddingBottom: insets.bottom + 12}]}>
          <SheetHeader title={title} icon={icon} tone={tone} onClose={onClose} />
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.body}>
              {body}
            </ScrollView>
          ) : (
            <View style={[styles.body, styles.fixedBody]}>{body}</View>
          )}
          {footer ? <Stack style={styles.footer}>{footer}</Stack> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

function OpenSheet(props) {
  const theme = useTheme();
  const navigation = useContext(NavigationContext);
  useSheetRegistration();
  useHardwareBackPress(props.onClose);
  useEffect(() => Keyboard.dismiss(), []);

  // A portal renders outside the screen, so the screen's theme and navigation are provided again.
  return (
    <Portal>
      <ThemeContext.Provider value={theme}>
        <NavigationContext.Provider value={navigation}>
          <SheetLayout {...props} />
        </NavigationContext.Provider>
      </ThemeContext.Provider>
    </Portal>
  );
}

/**
 * A modal sheet that rises above the keyboard. Without onClose it cannot be dismissed.
 * Pass isScrollable={false} when children contain their own list, and isTall to fill the screen's height.
 */
export function BottomSheet({isVisible, ...sheetProps}) {
  return isVisible ? <OpenSheet {...sheetProps} /> : null;
}

const useStyles = createStyles(({colors, radii}) => ({
  scrim: {position: 'absolute', inset: 0, backgroundColor: colors.scrim},
  container: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {paddingHorizontal: SCREEN_MARGIN, paddingTop: 20, paddingBottom: 4},
  closeButton: {alignSelf: 'flex-start', marginRight: -8, marginTop: -9, marginBottom: -5},
  body: {gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4},
  fixedBody: {flexGrow: 1, flexShrink: 1},
  footer: {paddingHorizontal: SCREEN_MARGIN, paddingTop: 12},
}));
