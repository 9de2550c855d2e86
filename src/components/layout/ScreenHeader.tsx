import { useFocusEffect, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../themes/metrics';
import { COMPACT_FONT_SCALE_LIMIT } from '../../themes/typography';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../text/Text';

interface ScreenHeaderProps {
  title: string;
  action?: ReactNode;
}

export function ScreenHeader({ title, action }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [canGoBack, setCanGoBack] = useState(navigation.canGoBack);
  // `canGoBack` answers for the top screen, so it is wrong while this one is covered.
  useFocusEffect(
    useCallback(() => setCanGoBack(navigation.canGoBack()), [navigation]),
  );

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {canGoBack && (
          <IconButton
            icon={ArrowLeft}
            label={t('actions.back')}
            onPress={navigation.goBack}
          />
        )}
      </View>
      <Text
        role="heading"
        variant="section"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.side}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  side: { minWidth: sizes.touchTarget },
  title: { flex: 1 },
});
