import { canSubmitOnboarding } from '@muster/domain/onboarding/status';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { FormProvider } from 'react-hook-form';
import { useProfile } from '../../hooks/auth/useProfile';
import type { StepParamList } from '../../hooks/onboarding/onboarding-steps';
import { useOnboardingForm } from '../../hooks/onboarding/useOnboardingForm';
import { STACK_SCREEN_OPTIONS } from '../../navigation/Stack';
import type { ScreenProps } from '../../types/navigation';
import { BankStep } from './BankStep';
import { ContactStep } from './ContactStep';
import { IdentityStep } from './IdentityStep';
import { PersonalStep } from './PersonalStep';
import { ReviewStep } from './ReviewStep';

// Each step is a route, so the system's back button and gesture go one step back.
const StepStack = createNativeStackNavigator<StepParamList>();

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>) {
  const { onboarding_status: status } = useProfile();
  const { form, initialStep } = useOnboardingForm();

  // The status also arrives by the stream, when the submission's reply is lost.
  useEffect(() => {
    if (!canSubmitOnboarding(status)) {
      navigation.popTo('Tabs');
    }
  }, [status, navigation]);

  return (
    <FormProvider {...form}>
      <StepStack.Navigator
        initialRouteName={initialStep}
        screenOptions={STACK_SCREEN_OPTIONS}
      >
        <StepStack.Screen name="personal" component={PersonalStep} />
        <StepStack.Screen name="contact" component={ContactStep} />
        <StepStack.Screen name="bank" component={BankStep} />
        <StepStack.Screen name="identity" component={IdentityStep} />
        <StepStack.Screen name="review" component={ReviewStep} />
      </StepStack.Navigator>
    </FormProvider>
  );
}
