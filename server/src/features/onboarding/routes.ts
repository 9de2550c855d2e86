import { onboardingEndpoints } from '@muster/domain/onboarding/endpoints';
import { defineRoute } from '../../core/http/route';
import { submitOnboarding } from './service';

export const onboardingRoutes = [
  defineRoute(
    onboardingEndpoints.submitOnboarding,
    ({ context, actor, body }) => submitOnboarding(context, actor, body),
  ),
];
