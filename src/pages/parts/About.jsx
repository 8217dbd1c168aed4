import { Linking, StyleSheet, View } from 'react-native';
import { Panel } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useServices, useToday } from '../../stores/hooks';
import { ukClock } from '../../utils/ukTime';

const sourcesIn = year => [
  {
    figures: 'Frequency, demand, metered generation, interconnectors and prices',
    credit: `Contains BMRS data © Elexon Limited copyright and database right ${year}.`,
    links: {
      'BMRS data licence':
        'https://www.elexon.co.uk/data/balancing-mechanism-reporting-agent/copyright-licence-bmrs-data/',
    },
  },
  {
    figures: 'Carbon intensity',
    credit: 'National Energy System Operator Carbon Intensity API.',
    links: {
      'Carbon Intensity API': 'https://carbonintensity.org.uk',
      'CC BY 4.0 licence': 'https://creativecommons.org/licenses/by/4.0/',
    },
  },
  {
    figures: 'Solar and small wind estimates',
    credit: 'Supported by National Energy SO Open Data.',
    links: { 'NESO open licence': 'https://www.neso.energy/data-portal/neso-open-licence' },
  },
  { figures: 'Gas storage', credit: 'National Gas Transmission.', links: {} },
];

export function Statements() {
  return (
    <>
      <Text>
        Grid Trace is independent and is not affiliated with any grid operator. It is for information and
        education only.
      </Text>
      <Text>
        Figures may be delayed, estimated or revised. They must not be used for operational or safety-critical
        decisions.
      </Text>
      <Text>
        The app collects no personal data and shares none. It has no account or analytics, and it sends your
        snapshots and settings nowhere. Your phone’s own backup or transfer may copy them.
      </Text>
    </>
  );
}

export function About() {
  const { toast } = useServices();
  const year = ukClock(useToday()).year();
  const open = url => Linking.openURL(url).catch(() => toast.show('No browser could open the link.'));
  return (
    <>
      <Panel title="About">
        <Statements />
      </Panel>
      <Panel title="Data sources">
        {sourcesIn(year).map(({ figures, credit, links }) => (
          <View key={figures}>
            <Text variant="total">{figures}</Text>
            <Text variant="small">{credit}</Text>
            {Object.entries(links).map(([name, url]) => (
              <Touchable key={name} role="link" onPress={() => open(url)}>
                <Text variant="small" tone="pen" style={styles.link}>
                  {name}
                </Text>
              </Touchable>
            ))}
          </View>
        ))}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
