import { Fragment, useDeferredValue } from 'react';
import { Switch, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Icon } from './Icon';
import { Text } from './Text';
import { SPACE, themedStyles, TOUCH_PX, useColors } from './theme';

const MOVES = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

/** `tiles` are `{tileId, title, visible}`. Dragging a handle, or its screen-reader action, calls `onMove(tileId, position)`. */
export function TileOrder({ tiles, onMove, onShow }) {
  const styles = useStyles();
  const colors = useColors();
  // The drag list is slow to set up, so the same rows show without it first.
  const draggable = useDeferredValue(true, false);
  const Handle = draggable ? Sortable.Handle : Fragment;

  const renderItem = ({ item: { tileId, title, visible }, index }) => (
    <View key={tileId} style={styles.row}>
      <Handle>
        <View
          accessible
          testID={`drag-${tileId}`}
          aria-label={`Reorder ${title}, ${index + 1} of ${tiles.length}`}
          accessibilityActions={MOVES}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(tileId, index + (nativeEvent.actionName === 'moveUp' ? -1 : 1))
          }
          style={styles.handle}
        >
          <Icon name="drag-horizontal-variant" size={24} tone="muted" />
        </View>
      </Handle>
      <Text variant="cell" tone={visible ? 'ink' : 'muted'} style={styles.title}>
        {title}
      </Text>
      <Switch
        accessibilityLabel={`Show ${title}`}
        style={styles.switch}
        value={visible}
        trackColor={{ false: colors.muted, true: colors.pen }}
        thumbColor={colors.thumb}
        activeThumbColor={colors.thumb}
        onValueChange={shown => onShow(tileId, shown)}
      />
    </View>
  );

  if (!draggable) return <View>{tiles.map((item, index) => renderItem({ item, index }))}</View>;
  return (
    <Sortable.Grid
      customHandle
      columns={1}
      activeItemScale={1}
      dragActivationDelay={0}
      overDrag="vertical"
      data={tiles}
      keyExtractor={tile => tile.tileId}
      renderItem={renderItem}
      onDragEnd={({ key, toIndex }) => onMove(key, toIndex)}
    />
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    borderTopWidth: 1,
    borderTopColor: colors.grid,
    backgroundColor: colors.panel,
  },
  handle: { width: TOUCH_PX, height: TOUCH_PX + SPACE.xs, alignItems: 'center', justifyContent: 'center' },
  title: { flex: 1 },
  // iOS gives a switch an alignment of its own, at the top.
  switch: { alignSelf: 'center' },
}));
