import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {FieldFrame, TextLink} from '../../components';
import {createStyles} from '../../theme/theme';
import {SignatureImage} from './SignatureImage';
import {extendStroke, startStroke} from './signaturePath';

/** `value` is an SVG path. onChange receives the whole path at the end of each stroke. */
export function SignaturePad({value, onChange, error}) {
  const {t} = useTranslation('deliveries');
  const styles = useStyles();
  const [padWidth, setPadWidth] = useState(0);
  const [livePath, setLivePath] = useState(null);
  // Touch events can arrive faster than renders, so the path in progress is also kept outside state.
  const livePathRef = useRef('');

  function drawPath(path) {
    livePathRef.current = path;
    setLivePath(path);
  }

  const pan = Gesture.Pan()
    .withTestId('signature')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((point) => drawPath(startStroke(value, point, padWidth)))
    .onUpdate((point) => drawPath(extendStroke(livePathRef.current, point, padWidth)))
    .onFinalize(() => {
      onChange(livePathRef.current);
      setLivePath(null);
    });

  return (
    <FieldFrame
      label={t('proof.signature')}
      labelAction={value !== '' && <TextLink label={t('common:actions.clear')} onPress={() => onChange('')} />}
      hint={t('proof.signatureHint')}
      error={error}>
      <GestureDetector gesture={pan}>
        <View
          accessible
          role="img"
          aria-label={t('proof.pad')}
          collapsable={false}
          onLayout={(event) => setPadWidth(event.nativeEvent.layout.width)}
          style={[styles.pad, error && styles.invalidPad]}>
          <SignatureImage path={livePath ?? value} />
        </View>
      </GestureDetector>
    </FieldFrame>
  );
}

const useStyles = createStyles(({colors, radii}) => ({
  pad: {borderWidth: 1, borderColor: colors.border, borderRadius: radii.field, backgroundColor: colors.surface},
  invalidPad: {borderColor: colors.error},
}));
