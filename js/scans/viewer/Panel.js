import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Inset, Row} from '../../components';
import {ButtonRowContext} from '../../components/basics/Button';
import {createStyles} from '../../theme/theme';

/** The sheet under a viewport, with the screen's buttons in its last row. */
export function Panel({buttons, children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.panel, {paddingBottom: insets.bottom}]}>
      <Inset>
        {children}
        <Row gap={12}>
          <ButtonRowContext.Provider value={true}>{buttons}</ButtonRowContext.Provider>
        </Row>
      </Inset>
    </View>
  );
}

const useStyles = createStyles(({colors, radii}) => ({
  panel: {
    paddingTop: 16,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
}));
