import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {Text} from '../../components';
import {useTheme} from '../../theme/theme';
import {getCoveragePercent, listCoveredSectors} from './captureGuidance';

const SIZE = 92;
const TICK_INNER_RADIUS = 36;
const TICK_OUTER_RADIUS = 43;
const CAMERA_TICK_INNER_RADIUS = 32;

/** The orbit seen from above, with the starting position at the bottom. `cameraSector` is null before the scan. */
export function CoverageRing({coverageMask, cameraSector}) {
  const {t} = useTranslation('capture');
  const {colors} = useTheme();
  const percent = getCoveragePercent(coverageMask);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('coverage')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.ring}>
      <Svg viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`} width={SIZE} height={SIZE} style={styles.ticks}>
        {listCoveredSectors(coverageMask).map((isCovered, sector, sectors) => {
          const angle = (2 * Math.PI * sector) / sectors.length;
          const isCameraSector = sector === cameraSector && percent < 100;
          const innerRadius = isCameraSector ? CAMERA_TICK_INNER_RADIUS : TICK_INNER_RADIUS;
          const coverageColor = isCovered ? colors.primary : colors.secondaryText;
          return (
            <Line
              key={sector}
              x1={innerRadius * Math.sin(angle)}
              y1={innerRadius * Math.cos(angle)}
              x2={TICK_OUTER_RADIUS * Math.sin(angle)}
              y2={TICK_OUTER_RADIUS * Math.cos(angle)}
              stroke={isCameraSector ? colors.text : coverageColor}
              strokeOpacity={isCovered || isCameraSector ? 1 : 0.35}
              strokeWidth={4}
              strokeLinecap="round"
            />
          );
        })}
      </Svg>
      <Text variant="rowTitle" weight="bold" maxFontSizeMultiplier={1.2}>
        {t('percent', {percent})}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center'},
  ticks: {position: 'absolute'},
});
