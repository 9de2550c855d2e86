import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { TextButton } from '../../components/buttons/TextButton';
import { BottomSheet } from '../../components/feedback/BottomSheet';
import { Text } from '../../components/text/Text';
import { useDevice } from '../../hooks/app/useDevice';
import { useProfile } from '../../hooks/auth/useProfile';
import type { LocationConsent } from '../../hooks/tracking/useLocationConsent';
import { PrivacyFacts } from './PrivacyFacts';

interface LocationDisclosureProps {
  consent: LocationConsent;
}

export function LocationDisclosure({ consent }: LocationDisclosureProps) {
  const { t } = useTranslation(['tracking', 'common']);
  const { platform } = useDevice().system;
  const audience = useProfile().is_field ? 'field' : 'office';
  const option = t(`disclosure.option.${platform}`);

  return (
    <BottomSheet
      isVisible={consent.isDisclosureVisible}
      title={t('disclosure.title')}
      onClose={consent.dismissDisclosure}
    >
      <Text variant="input">{t(`disclosure.${audience}`)}</Text>
      <PrivacyFacts />
      <Text color="muted">
        {t(
          consent.isBlocked
            ? 'disclosure.settingsHint'
            : 'disclosure.promptHint',
          { option },
        )}
      </Text>
      <Button
        label={t(
          consent.isBlocked
            ? 'common:actions.openSettings'
            : 'disclosure.accept',
        )}
        onPress={consent.acceptDisclosure}
      />
      <TextButton
        label={t('disclosure.decline')}
        color="text"
        onPress={consent.dismissDisclosure}
      />
    </BottomSheet>
  );
}
