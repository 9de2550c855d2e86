import type { PhoneState } from '../../../dev/preview/simulator/phone-state';
import type { StackParamList, TabParamList } from '../../../src/types/routes';
import type { Driver } from './driver';
import type { UserName } from './users';

export type RouteName = keyof StackParamList | keyof TabParamList;

/** Resolves once the state that it leads to is on the screen. */
export type Step = (driver: Driver) => Promise<unknown>;

/** One way to open a route, and the states that follow from it. */
export interface Scenario {
  /** Names the state in which the route opens. */
  name: string;
  /** Defaults to `office`. The scenarios of one user share a phone. */
  user?: UserName;
  getParams?(driver: Driver): object | Promise<object>;
  /** Applies until the scenario ends, as does `permissions`. */
  phoneState?: Partial<PhoneState>;
  permissions?: Partial<PhoneState['permissions']>;
  /** Empties the query cache, and makes every request hang or fail. */
  requestFault?: 'no_response' | 'server_error';
  /** Waits for content that does not come from a query. */
  waitForContent?: Step;
  /** Keyed by the name of the resulting state, and run in order. */
  steps?: Record<string, Step>;
}

export type Catalogue = Record<RouteName, [Scenario, ...Scenario[]]>;

export const FILLED: Scenario = { name: 'filled' };
export const EMPTY: Scenario = { name: 'empty', user: 'withoutRecords' };
export const LOADING: Scenario = {
  name: 'loading',
  user: 'withoutRecords',
  requestFault: 'no_response',
};
export const ERROR: Scenario = {
  name: 'error',
  user: 'withoutRecords',
  requestFault: 'server_error',
};

export const goOffline: Step = ({ phone }) =>
  phone.controls.setState({ network: 'offline' });

/** Returns the `getParams` of a detail route; see `Driver.findRecord`. */
export function selectRecord(listPath: string, status?: string) {
  return async ({ findRecord }: Driver) => ({
    id: (await findRecord(listPath, status)).id,
  });
}

export function pressButton(labelKey: string): Step {
  return ({ getButton }) => getButton(labelKey).click();
}

export function submitInvalidForm(labelKey = 'common:actions.submit'): Step {
  return async ({ getButton, waitForAlert }) => {
    await getButton(labelKey).click();
    await waitForAlert();
  };
}

export function selectOption(labelKey: string): Step {
  return ({ phone, translate }) =>
    phone.page
      .getByRole('radio', { name: translate(labelKey), exact: true })
      .click();
}

/** Opens a picker or a setting, whose accessible name ends with its value. */
export function openPicker(labelKey: string): Step {
  return ({ phone, translate }) =>
    phone.getButton(new RegExp(`^${translate(labelKey)}`)).click();
}
