import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

import {Card, FormField, Row, SwitchRow} from '../../components';

/** Lays fields out side by side in columns of equal width. */
export function FieldColumns({children}) {
  return (
    <Row gap={12} style={styles.row}>
      {Children.map(children, (child) => (
        <View style={styles.column}>{child}</View>
      ))}
    </Row>
  );
}

export function FormSwitchCard({control, name, ...rowProps}) {
  return (
    <Card>
      <FormField
        control={control}
        name={name}
        render={({value, onChange}) => <SwitchRow value={value} onChange={onChange} {...rowProps} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({row: {alignItems: 'flex-start'}, column: {flex: 1}});
