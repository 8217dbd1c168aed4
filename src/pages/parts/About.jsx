import { Linking } from 'react-native';
import { Panel } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useServices, useToday } from '../../stores/hooks';
import { ukClock } from '../../utils/ukTime';

const BMRS_LICENCE =
  'https://www.elexon.co.uk/data/balancing-mechanism-reporting-agent/copyright-licence-bmrs-data/';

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
        The app collects no personal data and shares none. It has no account or analytics, and your snapshots
        and settings stay on this phone.
      </Text>
    </>
  );
}

export function About() {
  const { toast } = useServices();
  const year = ukClock(useToday()).year();
  const openLicence = () =>
    Linking.openURL(BMRS_LICENCE).catch(() => toast.show('No browser could open the licence.'));
  return (
    <>
      <Panel title="About">
        <Statements />
      </Panel>
      <Panel title="Data sources">
        <Text variant="small">Contains BMRS data © Elexon Limited copyright and database right {year}.</Text>
        <Touchable role="link" onPress={openLicence}>
          <Text variant="strong" tone="pen">
            BMRS data licence
          </Text>
        </Touchable>
        <Text variant="small">
          Carbon intensity: National Energy System Operator Carbon Intensity API, CC BY 4.0.
        </Text>
        <Text variant="small">Solar and small wind: Supported by National Energy SO Open Data.</Text>
        <Text variant="small">Gas storage: National Gas Transmission.</Text>
      </Panel>
    </>
  );
}
