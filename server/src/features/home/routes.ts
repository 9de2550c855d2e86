import { homeEndpoints } from '@muster/domain/home/endpoints';
import { defineRoutes } from '../../core/http/route';
import { getActivity, getHome } from './service';

export const homeRoutes = defineRoutes(homeEndpoints, {
  getHome: ({ context, actor }) => getHome(context, actor),
  getActivity: ({ context, actor }) => getActivity(context, actor),
});
