import { homeEndpoints } from '@muster/domain/home/endpoints';
import { defineRoute } from '../../core/http/route';
import { getActivity, getHome } from './service';

export const homeRoutes = [
  defineRoute(homeEndpoints.getHome, ({ context, actor }) =>
    getHome(context, actor),
  ),
  defineRoute(homeEndpoints.getActivity, ({ context, actor }) =>
    getActivity(context, actor),
  ),
];
