import {StyleSheet, View} from 'react-native';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {TextLink} from '../basics/TextLink';
import {Row, Stack} from './Containers';

export function SectionHeader({title, icon, actionLabel, onAction}) {
  return (
    <Row style={styles.header}>
      <Row gap={4} style={styles.title}>
        <Text role="heading" variant="label" color="secondaryText" style={styles.titleText}>
          {title}
        </Text>
        {icon && <Icon name={icon} size={14} color="secondaryText" />}
      </Row>
      {actionLabel ? <TextLink label={actionLabel} onPress={onAction} /> : null}
    </Row>
  );
}

export function Section({footnote, children, ...headerProps}) {
  return (
    <View>
      <SectionHeader {...headerProps} />
      <Stack>{children}</Stack>
      {footnote ? (
        <Text variant="caption" color="secondaryText" style={styles.footnote}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: 4, paddingTop: 8, paddingBottom: 10, zIndex: 1},
  title: {flex: 1},
  titleText: {flexShrink: 1},
  footnote: {paddingHorizontal: 4, paddingTop: 8},
});
