import type { Site } from '@muster/domain/sites/schemas';
import type {
  AdminActor,
  EmployeeActor,
} from '../../server/src/core/auth/actors';
import type { Context } from '../../server/src/core/context';
import type { AdjustableClock } from '../adjustable-clock';
import type { DemoRole } from './logins';

/** What a seeder needs to build history through the server's own services. */
export interface DemoSeed {
  context: Context;
  /** The clock of `context`. It is set to `now` before each seeder runs. */
  clock: AdjustableClock;
  /** Epoch milliseconds at which the history ends. */
  now: number;
  /** The date of `now` in the company's time zone. */
  today: string;
  admin: AdminActor;
  employees: Record<DemoRole, EmployeeActor>;
  sites: { headOffice: Site; depot: Site };
}

export type Seeder = (seed: DemoSeed) => Promise<void>;
