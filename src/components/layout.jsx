import { View } from 'react-native';
import { Text } from './Text';
import { SPACE, themedStyles } from './theme';

/** Side by side, wrapping when the text is large. `spread` pushes the ends apart. */
export function Row({ spread = false, style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.row, spread && styles.spread, style]} {...props} />;
}

export function Panel({ title, children, style, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.panel, style]} {...props}>
      {title && (
        <Text variant="label" tone="muted" role="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

/** A line of a table, under a rule, read out as one. */
export function TableRow({ children, style, ...props }) {
  const styles = useStyles();
  return (
    <Row spread accessible style={[styles.tableRow, style]} {...props}>
      {children}
    </Row>
  );
}

export function Swatch({ color }) {
  return <View style={[useStyles().swatch, { backgroundColor: color }]} />;
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.s,
    rowGap: SPACE.xs,
    flexShrink: 1,
  },
  spread: { justifyContent: 'space-between' },
  panel: {
    backgroundColor: colors.panel,
    borderColor: colors.rule,
    borderWidth: 1,
    padding: SPACE.m,
    gap: SPACE.s,
  },
  tableRow: { borderTopColor: colors.grid, borderTopWidth: 1, paddingTop: SPACE.s },
  swatch: { width: 10, height: 10 },
}));
