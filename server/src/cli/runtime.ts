import { resolve } from 'node:path';
import type { AdminActor } from '../core/auth/actors';
import {
  closeContext,
  createContext,
  type Clock,
  type Context,
} from '../core/context';
import { createLogger } from '../core/logger';
import { getCompany } from '../features/company/queries';
import { buildOperatorActor } from '../features/company/service';
import { prepareDatabase } from '../prepare-database';
import { readSettings } from '../core/settings';
import { createOutput, type Output, type OutputStreams } from './output';
import { resolveCompany } from './resolve-company';

/** What the command line takes from its process. */
export interface Host extends OutputStreams {
  environment: NodeJS.ProcessEnv;
  workingDirectory: string;
  clock?: Clock;
  /** Asks the operator. Undefined unless the command runs at a terminal. */
  readLine?(prompt: string): Promise<string>;
}

/** The first two arguments of every admin service. */
export interface CompanySession {
  context: Context;
  actor: AdminActor;
}

export interface Runtime extends Output, Pick<Host, 'readLine'> {
  /** The actor that the audit log shows. */
  operatorName: string;
  resolvePath(path: string): string;
  /** Reads the settings and migrates the database, as the server does. */
  openContext(): Promise<Context>;
  openCompany(): Promise<CompanySession>;
  close(): Promise<void>;
}

export function createRuntime(
  host: Host,
  getGlobalOptions: () => { company?: string; json?: boolean },
): Runtime {
  const { SUDO_USER, USER, LOGNAME, USERNAME } = host.environment;
  const operatorName = `cli:${SUDO_USER ?? USER ?? LOGNAME ?? USERNAME ?? 'unknown'}`;
  let openedContext: Context | undefined;

  async function openContext(): Promise<Context> {
    openedContext ??= createContext(readSettings(host.environment), {
      clock: host.clock,
      logger: createLogger('silent', host.stderr),
    });
    await prepareDatabase(openedContext);
    return openedContext;
  }

  return {
    ...createOutput(host, () => getGlobalOptions().json ?? false),
    operatorName,
    readLine: host.readLine,
    openContext,
    resolvePath: path => resolve(host.workingDirectory, path),

    async openCompany() {
      const context = await openContext();
      const { id } = await resolveCompany(
        context.db,
        getGlobalOptions().company,
      );
      const company = await getCompany(context.db, id);
      return {
        context,
        actor: buildOperatorActor(context, operatorName, company),
      };
    },

    async close() {
      if (openedContext) {
        await closeContext(openedContext);
      }
    },
  };
}
