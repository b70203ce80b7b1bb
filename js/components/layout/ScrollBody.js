import {View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {layoutStyles} from './Containers';
import {useBodyLayout} from './ScreenFrame';
import {useRefreshControl} from './useRefreshControl';

/** Leaves the focused field's hint or error visible above the footer. */
const CARET_CLEARANCE = 56;

/** A scrolling body that keeps the focused field above the keyboard and the footer. */
export function ScrollBody({gap = 12, onRefresh, contentContainerStyle, children, ...scrollViewProps}) {
  const {bottomPadding, footerHeight} = useBodyLayout();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + CARET_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={layoutStyles.fill}
      contentContainerStyle={layoutStyles.grow}
      {...scrollViewProps}>
      <View
        style={[layoutStyles.content, layoutStyles.grow, {gap, paddingBottom: bottomPadding}, contentContainerStyle]}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
