import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { StaleDataBanner } from '../../components/feedback/StaleDataBanner';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { useRefreshControl } from '../../components/layout/useRefreshControl';
import { useProfile } from '../../hooks/auth/useProfile';
import { useHome } from '../../hooks/home/useHome';
import { ArrivalReminderCard } from './ArrivalReminderCard';
import { FieldTrackingDetails } from './FieldTrackingDetails';
import { PrivacyFacts } from './PrivacyFacts';
import { StateHeading } from './StateHeading';

export function TrackingStatusScreen() {
  const { t } = useTranslation('tracking');
  const { is_field: isField } = useProfile();
  const homeQuery = useHome();
  const refreshControl = useRefreshControl([homeQuery]);

  return (
    <ScrollScreen
      title={t(isField ? 'title' : 'office.screenTitle')}
      banner={<StaleDataBanner query={homeQuery} />}
      refreshControl={refreshControl}
    >
      {isField ? (
        <FieldTrackingDetails />
      ) : (
        <>
          <Card>
            <StateHeading
              icon={ShieldCheck}
              tone="muted"
              title={t('office.title')}
              reason={t('office.reason')}
            />
          </Card>
          <ArrivalReminderCard />
        </>
      )}
      <SectionHeader title={t('privacy.title')} />
      <PrivacyFacts />
    </ScrollScreen>
  );
}
