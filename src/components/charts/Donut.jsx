import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { NO_VALUE } from '../../utils/formatNumber';
import { sharesPct, SOURCES } from '../../utils/mix';
import { formatQuantity, PERCENT } from '../../utils/units';
import { Row, Swatch } from '../layout';
import { Text, useTypeStyle } from '../Text';
import { SPACE, useColors } from '../theme';

/** "■ Biomass 11.1%" in ems. */
const ENTRY_EMS = 7.8;
/** The compact legend's columns, each as wide in ems as its longest entry can be, so that none moves as shares change. */
const COMPACT_COLUMNS = [
  [SOURCES.slice(0, 3), 6.3],
  [SOURCES.slice(3, 6), ENTRY_EMS],
  [SOURCES.slice(6), 6.5],
];

export function describeMix(mix) {
  const shares = sharesPct(mix);
  return SOURCES.map(({ id, name }) => `${name} ${formatQuantity(shares[id], PERCENT)}`).join(', ');
}

function Ring({ shares, sizePx, muted }) {
  const colors = useColors();
  const ringPx = sizePx / 5;
  const centrePx = sizePx / 2;
  const circle = { cx: centrePx, cy: centrePx, r: centrePx - ringPx / 2, fill: 'none', strokeWidth: ringPx };
  const pxPerPercent = (2 * Math.PI * circle.r) / 100;
  const startPct = i => SOURCES.slice(0, i).reduce((sum, { id }) => sum + shares[id], 0);
  return (
    <Svg testID={shares ? 'donut' : undefined} width={sizePx} height={sizePx} opacity={muted ? 0.45 : 1}>
      <Circle {...circle} stroke={colors.grid} />
      {SOURCES.map(
        ({ id }, i) =>
          shares?.[id] > 0 && (
            <Circle
              key={id}
              {...circle}
              stroke={colors.sources[id]}
              strokeDasharray={[shares[id] * pxPerPercent, 100 * pxPerPercent]}
              transform={`rotate(${(startPct(i) * 3.6 - 90).toFixed(2)} ${centrePx} ${centrePx})`}
            />
          ),
      )}
    </Svg>
  );
}

/** The mix as a ring, clockwise from the top, beside each source's share. With no `mix` it only holds its place. */
export const Donut = memo(function Donut({ mix, compact = false, muted = false }) {
  const colors = useColors();
  const variant = compact ? 'note' : 'small';
  const { fontSize } = useTypeStyle(variant);
  const shares = mix && sharesPct(mix);
  const tone = muted || !mix ? 'muted' : 'ink';
  const entryOf = ({ id, name }) => (
    <View key={id} style={[styles.entry, { gap: fontSize / 4 }]}>
      <Swatch color={colors.sources[id]} small={compact} />
      <Text variant={variant} tone={compact ? 'muted' : tone} style={!compact && styles.name}>
        {name}
      </Text>
      <Text variant={variant} tone={tone}>
        {shares ? formatQuantity(shares[id], PERCENT) : NO_VALUE}
      </Text>
    </View>
  );
  return (
    <Row style={[styles.donut, !compact && styles.roomy]}>
      <Ring shares={shares} sizePx={compact ? 48 : 124} muted={muted} />
      <View style={[styles.legend, compact && styles.columns, { flexBasis: ENTRY_EMS * fontSize }]}>
        {compact
          ? COMPACT_COLUMNS.map(([sources, ems]) => (
              <View key={ems} style={{ minWidth: ems * fontSize }}>
                {sources.map(entryOf)}
              </View>
            ))
          : SOURCES.map(entryOf)}
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({
  donut: { columnGap: SPACE.m, justifyContent: 'center' },
  roomy: { columnGap: SPACE.l, paddingTop: SPACE.xs },
  legend: { flexGrow: 1, flexShrink: 1 },
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.m },
  entry: { flexDirection: 'row', alignItems: 'center' },
  name: { flexGrow: 1, marginLeft: SPACE.xs },
});
