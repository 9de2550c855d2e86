import { StackActions, useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { Card } from '../../components/cards/Card';
import { FormError } from '../../components/feedback/FormError';
import { Text } from '../../components/text/Text';
import {
  INPUT_STEPS,
  type InputStep,
} from '../../hooks/onboarding/onboarding-steps';
import { useOnboardingFormContext } from '../../hooks/onboarding/useOnboardingForm';
import { spacing } from '../../themes/metrics';

interface ReviewSectionProps {
  step: InputStep;
  children: ReactNode;
}

export function ReviewSection({ step, children }: ReviewSectionProps) {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const { control } = useOnboardingFormContext();
  const { errors, isSubmitting } = useFormState({ control });
  const title = t(`${step}.title`);
  const invalidField = INPUT_STEPS[step].fields.find(name => errors[name]);

  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="section" style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon={Pencil}
          color="good"
          label={t('actions.edit', { section: title })}
          isDisabled={isSubmitting}
          onPress={() =>
            navigation.dispatch(StackActions.push(step, { isCorrection: true }))
          }
        />
      </View>
      {children}
      <FormError message={invalidField && errors[invalidField]?.message} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margins let the button's touch target use the card's padding.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.sm,
    marginRight: -spacing.sm,
  },
  title: { flex: 1 },
});
