import { StyleSheet } from 'react-native';
import { Card } from '../../components/cards/Card';
import type { PunchFlow } from '../../hooks/punch/usePunchFlow';
import { spacing } from '../../themes/metrics';
import type { CheckName } from './check-states';
import { LocationRow } from './LocationRow';
import { SelfieRow } from './SelfieRow';

interface ChecksCardProps {
  flow: PunchFlow;
  checkNames: CheckName[];
}

export function ChecksCard({ flow, checkNames }: ChecksCardProps) {
  if (checkNames.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {checkNames.includes('selfie') && (
        <SelfieRow status={flow.selfieCheck.status} />
      )}
      {checkNames.includes('location') && (
        <LocationRow
          check={flow.locationCheck}
          siteMatch={flow.siteMatch}
          isRequired={flow.needsLocation}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
