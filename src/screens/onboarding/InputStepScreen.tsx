import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { FormError } from '../../components/feedback/FormError';
import {
  INPUT_STEPS,
  type InputStep,
  type StepParamList,
} from '../../hooks/onboarding/onboarding-steps';
import { useOnboardingFormContext } from '../../hooks/onboarding/useOnboardingForm';
import { StepScreen } from './StepScreen';

interface InputStepScreenProps {
  step: InputStep;
  children: ReactNode;
}

/** A step whose button validates its fields before it moves on. */
export function InputStepScreen({ step, children }: InputStepScreenProps) {
  const { t } = useTranslation(['onboarding', 'common']);
  const navigation = useNavigation<NativeStackNavigationProp<StepParamList>>();
  const isCorrection =
    useRoute<RouteProp<StepParamList>>().params?.isCorrection;
  const { control, trigger } = useOnboardingFormContext();
  const { errors } = useFormState({ control });
  const { fields, nextStep } = INPUT_STEPS[step];

  async function completeStep(): Promise<void> {
    if (!(await trigger(fields, { shouldFocus: true }))) {
      return;
    }
    Keyboard.dismiss();
    if (isCorrection) {
      navigation.popTo('review');
    } else {
      navigation.navigate(nextStep);
    }
  }

  return (
    <StepScreen
      step={step}
      footer={
        <>
          {fields.some(name => errors[name]) && (
            <FormError message={t('common:form.checkFields')} align="center" />
          )}
          <Button
            label={t(isCorrection ? 'common:actions.done' : 'actions.next')}
            onPress={completeStep}
          />
        </>
      }
    >
      {children}
    </StepScreen>
  );
}
