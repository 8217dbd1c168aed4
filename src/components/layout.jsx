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

/** A name and its value. */
export function TableLine({ name, children }) {
  const styles = useStyles();
  return (
    <TableRow>
      <View style={styles.shrink}>
        <Text variant="cell">{name}</Text>
      </View>
      <Text variant="total" style={styles.toRight}>
        {children}
      </Text>
    </TableRow>
  );
}

export function Swatch({ color, small = false }) {
  const sizePx = small ? 7 : 10;
  return <View style={{ width: sizePx, height: sizePx, backgroundColor: color }} />;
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
  shrink: { flexShrink: 1 },
  toRight: { marginLeft: 'auto' },
}));
