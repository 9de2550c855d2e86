import { changeEndpoints } from '@muster/domain/changes/endpoints';
import { defineRoutes } from '../../core/http/route';
import { listChanges } from './service';

export const changeRoutes = defineRoutes(changeEndpoints, {
  listChanges: ({ context, actor, query }) =>
    listChanges(context, actor, query),
});
