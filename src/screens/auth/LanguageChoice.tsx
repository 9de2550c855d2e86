import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Text } from '../../components/text/Text';
import { usePreferences } from '../../hooks/app/usePreferences';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import { spacing } from '../../themes/metrics';

/** Shows every language at once, for someone who cannot read the current one. */
export function LanguageChoice() {
  const { t, i18n } = useTranslation('profile');
  const { updatePreferences } = usePreferences();
  return (
    <View role="radiogroup" aria-label={t('language.label')} style={styles.row}>
      {LANGUAGES.map(language => {
        const isSelected = language === i18n.language;
        return (
          <Touchable
            key={language}
            role="radio"
            aria-checked={isSelected}
            onPress={() => updatePreferences({ language })}
            style={styles.option}
          >
            <Text
              weight={isSelected ? 'bold' : undefined}
              color={isSelected ? 'text' : 'muted'}
            >
              {LANGUAGE_NAMES[language]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});
