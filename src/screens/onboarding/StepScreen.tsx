import {
  StackActions,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { TextButton } from '../../components/buttons/TextButton';
import { ProgressBar } from '../../components/charts/ProgressBar';
import type { ScreenProps } from '../../components/layout/Screen';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Text } from '../../components/text/Text';
import { useProfile } from '../../hooks/auth/useProfile';
import { STEPS, type Step } from '../../hooks/onboarding/onboarding-steps';
import { spacing } from '../../themes/metrics';

interface StepScreenProps extends Pick<
  ScreenProps,
  'banner' | 'footer' | 'children'
> {
  step: Step;
}

/** The frame of every step: progress, heading, and the ways to leave the form. */
export function StepScreen({
  step,
  banner,
  footer,
  children,
}: StepScreenProps) {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstRoute = useNavigationState(
    state => state.routes[0]?.key === route.key,
  );
  const { company } = useProfile();
  const number = STEPS.indexOf(step) + 1;
  const progressText = t('progress', { number, total: STEPS.length });

  return (
    <ScrollScreen
      title={t('title')}
      headerAction={
        <IconButton
          icon={Settings}
          label={t('actions.settings')}
          onPress={() => navigation.navigate('Profile')}
        />
      }
      banner={banner}
      footer={
        <>
          {footer}
          {isFirstRoute && (
            <TextButton
              label={t('actions.lookAround')}
              color="text"
              onPress={() => navigation.dispatch(StackActions.popTo('Tabs'))}
            />
          )}
        </>
      }
    >
      <ProgressBar label={progressText} value={number} max={STEPS.length} />
      <View style={styles.heading}>
        <Text variant="caption" weight="medium" color="good">
          {progressText}
        </Text>
        <Text role="heading" variant="welcome">
          {t(`${step}.title`)}
        </Text>
        <Text color="muted">
          {t(`${step}.message`, { company: company.name })}
        </Text>
      </View>
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, marginVertical: spacing.sm },
});
