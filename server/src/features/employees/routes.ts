import { profileEndpoints } from '@muster/domain/employees/endpoints';
import { defineRoutes } from '../../core/http/route';
import { getProfile } from './service';

export const employeeRoutes = defineRoutes(profileEndpoints, {
  getProfile: ({ context, actor }) => getProfile(context, actor),
});
