import { defineEndpoint } from '../api/endpoint';
import { profileSchema } from './schemas';

export const profileEndpoints = {
  getProfile: defineEndpoint({
    method: 'GET',
    path: '/me',
    summary: 'Get the signed-in employee, with their company and site',
    access: 'employee',
    admitsLeavers: true,
    reads: ['company', 'employee', 'site'],
    response: profileSchema,
  }),
};
