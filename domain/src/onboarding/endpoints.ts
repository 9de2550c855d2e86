import { defineEndpoint } from '../api/endpoint';
import { profileSchema } from '../employees/schemas';
import { onboardingDetailsSchema } from './schemas';

export const onboardingEndpoints = {
  submitOnboarding: defineEndpoint({
    method: 'PUT',
    path: '/me/onboarding',
    summary: "Send a new joiner's details for review",
    access: 'employee',
    changes: ['employee'],
    body: onboardingDetailsSchema,
    response: profileSchema,
  }),
};
