import {View} from 'react-native';
import {createStyles} from '../../theme/theme';
import {Text} from './Text';

export function Avatar({initials, size = 44}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, {width: size, height: size, borderRadius: size / 2}]}>
      <Text
        weight="bold"
        color="primary"
        allowFontScaling={false}
        style={{fontSize: Math.round(size * 0.34), lineHeight: Math.round(size * 0.5)}}>
        {initials}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  avatar: {alignItems: 'center', justifyContent: 'center', backgroundColor: colors.tint},
}));
