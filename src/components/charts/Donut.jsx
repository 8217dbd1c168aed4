import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { sharesPct, SOURCES } from '../../utils/mix';
import { formatQuantity, PERCENT } from '../../utils/units';
import { Row, Swatch } from '../layout';
import { Text } from '../Text';
import { SPACE, useColors, useTextScale } from '../theme';

const SIZE_PX = 124;
const RING_PX = 22;
const CENTRE_PX = SIZE_PX / 2;
const RADIUS_PX = CENTRE_PX - RING_PX / 2;
const PX_PER_PERCENT = (2 * Math.PI * RADIUS_PX) / 100;

export const describeMix = mix =>
  SOURCES.map(({ id, name }) => `${name} ${formatQuantity(sharesPct(mix)[id], PERCENT)}`).join(', ');

/** The mix as a ring, clockwise from the top, beside each source's share. */
export const Donut = memo(function Donut({ mix, muted = false }) {
  const colors = useColors();
  const legendPx = 120 * useTextScale();
  const shares = SOURCES.map(({ id }) => sharesPct(mix)[id]);
  const startPct = i => shares.slice(0, i).reduce((sum, share) => sum + share, 0);
  return (
    <Row style={styles.donut}>
      <Svg testID="donut" width={SIZE_PX} height={SIZE_PX} opacity={muted ? 0.45 : 1}>
        {SOURCES.map(
          ({ id }, i) =>
            shares[i] > 0 && (
              <Circle
                key={id}
                cx={CENTRE_PX}
                cy={CENTRE_PX}
                r={RADIUS_PX}
                fill="none"
                stroke={colors.sources[id]}
                strokeWidth={RING_PX}
                strokeDasharray={[shares[i] * PX_PER_PERCENT, 100 * PX_PER_PERCENT]}
                transform={`rotate(${(startPct(i) * 3.6 - 90).toFixed(2)} ${CENTRE_PX} ${CENTRE_PX})`}
              />
            ),
        )}
      </Svg>
      <View style={[styles.legend, { flexBasis: legendPx }]}>
        {SOURCES.map(({ id, name }, i) => (
          <Row key={id}>
            <Swatch color={colors.sources[id]} />
            <Text variant="small" tone={muted ? 'muted' : 'ink'} style={styles.name}>
              {name}
            </Text>
            <Text variant="small" tone={muted ? 'muted' : 'ink'}>
              {formatQuantity(shares[i], PERCENT)}
            </Text>
          </Row>
        ))}
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({
  donut: { columnGap: SPACE.l, justifyContent: 'center', paddingTop: SPACE.xs },
  legend: { flexGrow: 1, flexShrink: 1 },
  name: { flexGrow: 1 },
});
