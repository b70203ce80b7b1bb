import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../theme/theme';
import {SIGNATURE_HEIGHT, SIGNATURE_STROKE_WIDTH, SIGNATURE_VIEW_BOX, SIGNATURE_WIDTH} from './signaturePath';

export function SignatureImage({path}) {
  const {colors} = useTheme();
  return (
    <Svg viewBox={SIGNATURE_VIEW_BOX} style={styles.image}>
      <Path d="M30 190H570" stroke={colors.border} strokeWidth={2} />
      {path !== '' && (
        <Path
          d={path}
          fill="none"
          stroke={colors.text}
          strokeWidth={SIGNATURE_STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({image: {width: '100%', aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT}});
