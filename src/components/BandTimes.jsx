import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../utils/formatTime';
import { formatShares } from '../utils/shares';
import { StatusBadge } from './Badge';
import { Panel, TableRow } from './layout';
import { Text } from './Text';

const BANDS = [
  { id: 'normal', status: 'normal', label: 'Normal', limits: '49.8 to 50.2 Hz' },
  { id: 'low', status: 'alert', label: 'Alert, low', limits: '49.5 to 49.8 Hz' },
  { id: 'high', status: 'alert', label: 'Alert, high', limits: '50.2 to 50.5 Hz' },
  { id: 'abnormal', status: 'abnormal', label: 'Abnormal', limits: 'Beyond those' },
];

const BandRow = memo(function BandRow({ band: { id, status, label, limits }, seconds, share }) {
  return (
    <TableRow testID={`band-${id}`}>
      <View style={styles.words}>
        <StatusBadge status={status} label={label} variant="chip" />
        <Text variant="note" tone="muted">
          {limits}
        </Text>
      </View>
      <View style={styles.figures}>
        <Text variant="total" tone={seconds > 0 ? 'ink' : 'muted'}>
          {seconds > 0 ? formatDuration(seconds) : 'None'}
        </Text>
        <Text variant="note" tone="muted">
          {share}
        </Text>
      </View>
    </TableRow>
  );
});

/** `seconds` is by band (utils/excursions.js). */
export function BandTimes({ seconds, partial }) {
  const shares = formatShares(BANDS.map(({ id }) => seconds[id]));
  return (
    <Panel title={partial ? 'Time in each band, in the part loaded' : 'Time in each band'}>
      {BANDS.map((band, i) => (
        <BandRow key={band.id} band={band} seconds={seconds[band.id]} share={shares[i]} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  words: { flexShrink: 1 },
  figures: { flexShrink: 1, alignItems: 'flex-end', marginLeft: 'auto' },
});
