import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../components/cards/Divider';
import { usePreferences } from '../../hooks/app/usePreferences';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import { ChoiceSetting } from './ChoiceSetting';
import { NotificationsSetting } from './NotificationsSetting';

const THEMES = ['dark', 'light', 'system'] as const;

export function PreferenceRows() {
  const { t } = useTranslation('profile');
  const { preferences, updatePreferences } = usePreferences();

  return (
    <>
      <NotificationsSetting />
      <Divider />
      <ChoiceSetting
        icon={SunMoon}
        label={t('theme.label')}
        options={THEMES.map(value => ({ value, label: t(`theme.${value}`) }))}
        value={preferences.theme}
        onChange={theme => updatePreferences({ theme })}
      />
      <Divider />
      <ChoiceSetting
        icon={Languages}
        label={t('language.label')}
        options={[
          { value: 'system', label: t('language.system') },
          ...LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        value={preferences.language ?? 'system'}
        onChange={value =>
          updatePreferences({ language: value === 'system' ? null : value })
        }
      />
    </>
  );
}
