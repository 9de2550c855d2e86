import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useArrivalOffer } from '../../hooks/tracking/useArrivalOffer';
import { useLocationConsent } from '../../hooks/tracking/useLocationConsent';
import { LocationDisclosure } from './LocationDisclosure';

/** Offers office staff the arrival reminder, until they answer once. */
export function ArrivalOffer() {
  const { t } = useTranslation('tracking');
  const offer = useArrivalOffer();
  const consent = useLocationConsent();

  function acceptOffer(): void {
    offer.markAnswered();
    consent.showDisclosure();
  }

  return (
    <>
      {offer.isVisible && (
        <Notice
          icon={MapPin}
          title={t('offer.title')}
          message={t('offer.message')}
          action={{ label: t('actions.enableReminder'), onPress: acceptOffer }}
          secondaryAction={{
            label: t('offer.decline'),
            onPress: offer.markAnswered,
          }}
        />
      )}
      <LocationDisclosure consent={consent} />
    </>
  );
}
