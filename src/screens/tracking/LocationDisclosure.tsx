import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { TextButton } from '../../components/buttons/TextButton';
import { BottomSheet } from '../../components/feedback/BottomSheet';
import { Text } from '../../components/text/Text';
import { useCanSkipPrompt } from '../../hooks/app/useCanSkipPrompt';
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
  const canDecline = useCanSkipPrompt() || consent.isBlocked;
  const acceptLabel = t(
    canDecline ? 'disclosure.accept' : 'disclosure.continue',
  );

  return (
    <BottomSheet
      isVisible={consent.isDisclosureVisible}
      title={t('disclosure.title')}
      hasCloseButton={canDecline}
      onClose={
        canDecline ? consent.dismissDisclosure : consent.acceptDisclosure
      }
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
        label={
          consent.isBlocked ? t('common:actions.openSettings') : acceptLabel
        }
        onPress={consent.acceptDisclosure}
      />
      {canDecline && (
        <TextButton
          label={t('disclosure.decline')}
          color="text"
          onPress={consent.dismissDisclosure}
        />
      )}
    </BottomSheet>
  );
}
