import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { SPACE, themedStyles } from '../components/theme';
import { useServices, useSettings } from '../stores/hooks';
import { Statements } from './parts/About';
import { SavedProblem } from './parts/SavedProblem';

export function Disclaimer() {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const sides = { paddingLeft: SPACE.l + left, paddingRight: SPACE.l + right };
  const { settings } = useServices();
  const problem = useSettings(state => state.problem);
  return (
    <View style={[styles.page, { paddingTop: top }]}>
      <ScrollView contentContainerStyle={styles.scroll}>
        <View style={styles.brand}>
          <Icon name="pulse" size={56} tone="pen" />
          <Text variant="figure">Grid Trace</Text>
          <Text tone="muted" style={styles.centred}>
            Great Britain’s electricity grid and gas storage
          </Text>
        </View>
        <View style={[styles.sheet, sides]}>
          <Text variant="title" role="heading">
            Before you start
          </Text>
          <Statements />
          <SavedProblem what="settings" problem={problem} />
        </View>
      </ScrollView>
      <View style={[styles.footer, sides, { paddingBottom: SPACE.l + bottom }]}>
        <Button primary label="I understand" onPress={() => settings.change({ disclaimerAccepted: true })} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  page: { flex: 1 },
  scroll: { flexGrow: 1 },
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xl, gap: SPACE.xs },
  centred: { textAlign: 'center' },
  sheet: {
    paddingVertical: SPACE.l,
    gap: SPACE.m,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
    backgroundColor: colors.panel,
  },
  footer: { paddingTop: SPACE.s, backgroundColor: colors.panel },
}));
