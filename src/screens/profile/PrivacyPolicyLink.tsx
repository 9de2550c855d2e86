import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/buttons/TextButton';
import { useDevice } from '../../hooks/app/useDevice';
import { useOpenUrl } from '../../hooks/app/useOpenUrl';

export function PrivacyPolicyLink() {
  const { t } = useTranslation('profile');
  const { privacyPolicyUrl: url } = useDevice();
  const openUrl = useOpenUrl();
  if (!url) {
    return null;
  }

  return (
    <TextButton
      label={t('privacyPolicy.label')}
      color="muted"
      onPress={() => openUrl(url)}
    />
  );
}
