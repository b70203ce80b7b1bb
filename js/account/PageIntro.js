import {StyleSheet} from 'react-native';
import {Stack, Text} from '../components';

/** The large title and sentence that open a sign-in or onboarding screen. */
export function PageIntro({title, message}) {
  return (
    <Stack gap={8} style={styles.intro}>
      <Text role="heading" variant="largeTitle" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      <Text variant="rowTitle" weight="regular" color="secondaryText">
        {message}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({intro: {marginBottom: 8}});
