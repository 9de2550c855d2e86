import { changeEndpoints } from '@muster/domain/changes/endpoints';
import { defineRoute } from '../../core/http/route';
import { listChanges } from './service';

export const changeRoutes = [
  defineRoute(changeEndpoints.listChanges, ({ context, actor, query }) =>
    listChanges(context, actor, query),
  ),
];
