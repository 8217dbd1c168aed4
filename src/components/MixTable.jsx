import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { lowCarbonPct, sharesPct, SOURCES, totalMW } from '../utils/mix';
import { formatQuantity, MEGAWATTS, PERCENT } from '../utils/units';
import { Row, Swatch, TableRow } from './layout';
import { Text, useTypeStyle } from './Text';
import { useColors } from './theme';

function MixLine({ name, color, outputMW, percent, variant = 'cell' }) {
  const percentWidth = useTypeStyle(variant).fontSize * 3.8;
  return (
    <TableRow>
      <Row>
        {color && <Swatch color={color} />}
        <Text variant={variant}>{name}</Text>
      </Row>
      <Row style={styles.numbers}>
        {outputMW !== undefined && <Text variant={variant}>{formatQuantity(outputMW, MEGAWATTS)}</Text>}
        <View style={[styles.percent, { minWidth: percentWidth }]}>
          <Text variant={variant}>{formatQuantity(percent, PERCENT)}</Text>
        </View>
      </Row>
    </TableRow>
  );
}

export const MixTable = memo(function MixTable({ mix }) {
  const colors = useColors();
  const shares = sharesPct(mix);
  return (
    <>
      {SOURCES.map(({ id, name }) => (
        <MixLine key={id} name={name} color={colors.sources[id]} outputMW={mix[id]} percent={shares[id]} />
      ))}
      <MixLine name="Total" outputMW={totalMW(mix)} percent={100} variant="total" />
      <MixLine name="Low-carbon" percent={lowCarbonPct(mix)} variant="total" />
    </>
  );
});

const styles = StyleSheet.create({ numbers: { marginLeft: 'auto' }, percent: { alignItems: 'flex-end' } });
