import range from 'lodash/range';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {useTheme} from '../../theme/theme';
import {CardList} from '../layout/Card';
import {layoutStyles, Row, Stack} from '../layout/Containers';

const TITLE_WIDTHS = ['85%', '62%', '95%', '72%'];
const PULSE_DURATION_MS = 900;

export function Skeleton({width, height, radius = height / 2}) {
  const {colors} = useTheme();
  return <View style={{width, height, borderRadius: radius, backgroundColor: colors.fill}} />;
}

/** A pulsing card of rows. Pass isInset={false} inside a body that already has margins. */
export function ListSkeleton({rowCount = 6, isInset = true}) {
  const {t} = useTranslation('common');
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, {duration: PULSE_DURATION_MS}), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[isInset && layoutStyles.content, styles.container, pulseStyle]}>
      <CardList>
        {range(rowCount).map((index) => (
          <Row key={index} gap={12} style={styles.row}>
            <Skeleton width={44} height={44} />
            <Stack gap={10} style={layoutStyles.fill}>
              <Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} height={12} />
              <Skeleton width="52%" height={12} />
            </Stack>
            <Skeleton width={76} height={22} />
          </Row>
        ))}
      </CardList>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {flexShrink: 1, overflow: 'hidden'},
  row: {paddingHorizontal: 14, paddingVertical: 12},
});
