import type { Endpoint } from '@muster/domain/api/endpoint';

export interface Route {
  endpoint: Endpoint;
}
