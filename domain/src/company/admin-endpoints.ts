import { defineAdminEndpoint } from '../api/endpoint';
import { companyPatchSchema, companySchema } from './schemas';

export const companyAdminEndpoints = {
  getCompany: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/company',
    summary: "Get the company's settings and current policy",
    response: companySchema,
  }),
  updateCompany: defineAdminEndpoint({
    method: 'PATCH',
    path: '/admin/company',
    summary: 'Change settings; a change of policy applies from today',
    body: companyPatchSchema,
    response: companySchema,
  }),
};
