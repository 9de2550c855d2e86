import { profileEndpoints } from '@muster/domain/employees/endpoints';
import { defineRoute } from '../../core/http/route';
import { getProfile } from './service';

export const employeeRoutes = [
  defineRoute(profileEndpoints.getProfile, ({ context, actor }) =>
    getProfile(context, actor),
  ),
];
