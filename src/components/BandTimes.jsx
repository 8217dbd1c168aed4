import { formatDuration } from '../utils/formatTime';
import { StatusChip } from './Chip';
import { Panel, TableRow } from './layout';
import { Text } from './Text';

export function BandTimes({ secondsByStatus, partial }) {
  return (
    <Panel title={partial ? 'Time in each band, in the part loaded' : 'Time in each band'}>
      {Object.entries(secondsByStatus).map(([status, seconds]) => (
        <TableRow key={status} testID={`band-${status}`}>
          <StatusChip status={status} />
          <Text variant="strong" tone={seconds > 0 ? 'ink' : 'muted'}>
            {seconds > 0 ? formatDuration(seconds) : 'None'}
          </Text>
        </TableRow>
      ))}
    </Panel>
  );
}
