import {StyleSheet} from 'react-native';
import {Card, ProgressBar, Row, Stack, Text} from '../components';

export function ProgressCard({label, value}) {
  return (
    <Card isPadded>
      <Stack gap={10}>
        <Row>
          <Text weight="medium" style={styles.label}>
            {label}
          </Text>
          <Text color="secondaryText">{`${Math.round(value * 100)}%`}</Text>
        </Row>
        <ProgressBar label={label} value={value} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({label: {flex: 1}});
