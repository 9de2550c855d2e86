import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../components/cards/Divider';
import { SettingsRow } from '../../components/cards/SettingsRow';
import { usePinReplacement } from '../../hooks/auth/usePinReplacement';

export function SecurityRows() {
  const { t } = useTranslation(['profile', 'auth']);
  const navigation = useNavigation();
  const { canReplacePin, replacePin } = usePinReplacement();
  return (
    <>
      <SettingsRow
        icon={Smartphone}
        label={t('sessions.title')}
        onPress={() => navigation.navigate('Sessions')}
      />
      {canReplacePin && (
        <>
          <Divider />
          <SettingsRow
            icon={Lock}
            label={t('auth:deviceLock.action')}
            description={t('auth:deviceLock.message')}
            onPress={replacePin}
          />
        </>
      )}
    </>
  );
}
