import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from './theme';

const SHORT_SCREEN_PX = 500;
/** What shares the first screen with a chart: the bars, the selector, the chart's labels, and the lead if it is above. */
const AROUND_CHART_PX = { above: 408, beside: 205 };

function useLeadPlace() {
  const { width, height } = useWindowDimensions();
  return width > height && height < SHORT_SCREEN_PX ? 'beside' : 'above';
}

/** The height that the first screen leaves for a chart in `LeadAndRest`. */
export const useChartRoomPx = () => useWindowDimensions().height - AROUND_CHART_PX[useLeadPlace()];

/** The `lead` above the rest or, on a phone held sideways, beside it, so that a chart is still on the first screen. */
export function LeadAndRest({ lead, children }) {
  const beside = useLeadPlace() === 'beside';
  return (
    <View style={[styles.stack, beside && styles.row]}>
      <View style={beside && styles.lead}>{lead}</View>
      <View style={[styles.stack, beside && styles.rest]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.s },
  row: { flexDirection: 'row' },
  lead: { flex: 4 },
  rest: { flex: 5 },
});
