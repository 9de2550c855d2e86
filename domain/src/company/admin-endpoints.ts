import { defineEndpoint } from '../api/endpoint';
import { companyPatchSchema, companySchema } from './schemas';

export const companyAdminEndpoints = {
  getCompany: defineEndpoint({
    method: 'GET',
    path: '/admin/company',
    summary: "Get the company's settings and current policy",
    access: 'admin',
    response: companySchema,
  }),
  updateCompany: defineEndpoint({
    method: 'PATCH',
    path: '/admin/company',
    summary: 'Change settings; a change of policy applies from today',
    access: 'admin',
    body: companyPatchSchema,
    response: companySchema,
  }),
};
