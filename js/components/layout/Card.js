import {Children, Fragment} from 'react';
import {View} from 'react-native';
import {createStyles} from '../../theme/theme';

export function Card({isPadded = false, style, ...viewProps}) {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]} {...viewProps} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card with a divider between each two children. */
export function CardList({children, ...cardProps}) {
  return (
    <Card {...cardProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({colors, radii}) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  padded: {padding: 14},
  divider: {height: 1, backgroundColor: colors.border},
}));
