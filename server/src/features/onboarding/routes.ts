import { onboardingEndpoints } from '@muster/domain/onboarding/endpoints';
import { defineRoutes } from '../../core/http/route';
import { submitOnboarding } from './service';

export const onboardingRoutes = defineRoutes(onboardingEndpoints, {
  submitOnboarding: ({ context, actor, body }) =>
    submitOnboarding(context, actor, body),
});
