import { StyleSheet } from 'react-native';
import { Row, Swatch } from './layout';
import { Text } from './Text';
import { SPACE } from './theme';

/** `entries` are `{name, color}`, or `{name, mark}` to show something other than a swatch. */
export function Legend({ entries }) {
  return (
    <Row style={styles.legend}>
      {entries.map(({ name, color, mark }) => (
        <Row key={name} style={styles.entry}>
          {mark ?? <Swatch color={color} />}
          <Text variant="small" tone="muted" style={styles.name}>
            {name}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: SPACE.m },
  entry: { columnGap: SPACE.xs, flexWrap: 'nowrap' },
  name: { flexShrink: 1 },
});
