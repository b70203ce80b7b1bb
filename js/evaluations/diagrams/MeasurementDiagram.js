import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, G, Path, Text as SvgText} from 'react-native-svg';

import {useTheme} from '../../theme/theme';
import {DIAGRAM_HEIGHT, DIAGRAM_WIDTH} from './diagramDefinitions';
import {createDiagramScene} from './diagramScene';
import {useDiagramPalette} from './useDiagramPalette';

/** Draws a body region with a lettered marker for each of measurementKeys. See createDiagramScene. */
export function MeasurementDiagram({
  bodyRegion,
  side,
  measurementKeys,
  focusedKey,
  errorKeys,
  height = DIAGRAM_HEIGHT,
}) {
  const {t} = useTranslation('evaluations');
  const {fonts} = useTheme();
  const palette = useDiagramPalette();
  const scene = createDiagramScene({bodyRegion, side, measurementKeys, focusedKey, errorKeys, palette});

  return (
    <View
      accessible
      role="img"
      aria-label={t('measurements.drawing', {region: t(`catalog:bodyRegions.${bodyRegion}`)})}>
      <Svg width="100%" height={height} viewBox={`0 0 ${DIAGRAM_WIDTH} ${DIAGRAM_HEIGHT}`}>
        <G transform={scene.transform}>
          {scene.paths.map((path, index) => (
            <Path key={index} {...path} />
          ))}
        </G>
        {scene.labels.map(({letter, circle, text}) => (
          <G key={letter}>
            <Circle {...circle} />
            <SvgText {...text} fontFamily={fonts.bold}>
              {letter}
            </SvgText>
          </G>
        ))}
      </Svg>
    </View>
  );
}
