import type { Route } from 'playwright-core';
import type { TabParamList } from '../../../src/types/routes';
import type { Harness } from '../support/harness';
import type { Phone, PhoneOptions } from '../support/phone';
import { CATALOGUE } from './catalogue';
import { createDriver, type Driver } from './driver';
import type { Scenario } from './scenario';
import type { UserFactories, UserName } from './users';
import { waitForPaint, waitForQueries } from './wait-for-idle';

const TAB_NAMES: string[] = [
  'Home',
  'Attendance',
  'Leave',
  'Pay',
] satisfies (keyof TabParamList)[];

const REQUEST_HANDLERS = {
  no_response: () => undefined,
  server_error: (route: Route) =>
    route.fulfill({
      status: 500,
      headers: { 'access-control-allow-origin': '*' },
    }),
};

interface RouteScenario extends Scenario {
  route: string;
  user: UserName;
}

/** `stateId` is the route and the state, such as `LeaveForm.errors`. */
type StateVisitor = (stateId: string, phone: Phone) => Promise<void>;

/** Groups by user the scenarios that have a selected state. */
export function groupScenarios(
  isSelected: (stateId: string) => boolean = () => true,
): Map<UserName, RouteScenario[]> {
  const groups = new Map<UserName, RouteScenario[]>();
  for (const [route, scenarios] of Object.entries(CATALOGUE)) {
    for (const scenario of scenarios) {
      const { name, steps = {}, user = 'office' } = scenario;
      const stateNames = [name, ...Object.keys(steps)];
      if (stateNames.some(state => isSelected(`${route}.${state}`))) {
        const group = groups.get(user) ?? [];
        groups.set(user, [...group, { ...scenario, route, user }]);
      }
    }
  }
  return groups;
}

async function openRoute(driver: Driver, scenario: RouteScenario) {
  const { route, getParams, waitForContent } = scenario;
  const target = TAB_NAMES.includes(route)
    ? { name: 'Tabs', params: { screen: route } }
    : { name: route, params: await getParams?.(driver) };
  const isOpen = await driver.phone.page.evaluate(
    ({ name, params }) => window.appControls.openRoute(name, params),
    target,
  );
  if (!isOpen) {
    await driver.getButton('common:form.discard').click();
  }
  await waitForContent?.(driver);
}

/** Applies the scenario's conditions, and returns a function that reverts them. */
async function applyConditions({ phone, server }: Driver, scenario: Scenario) {
  const { page, controls } = phone;
  const { requestFault, phoneState, permissions } = scenario;
  const initialState = await controls.getState();

  if (requestFault) {
    await page.route(`${server.url}/**`, REQUEST_HANDLERS[requestFault]);
    await page.evaluate(() => window.appControls.clearQueryCache());
  }
  await controls.setState({
    ...phoneState,
    permissions: { ...initialState.permissions, ...permissions },
  });

  return async function revertConditions() {
    // Closes the dialog or picker that the last step left open.
    await page.keyboard.press('Escape');
    if (requestFault) {
      await page.unrouteAll();
      await page.evaluate(() => window.appControls.clearQueryCache());
    }
    await controls.setState(initialState);
  };
}

async function runScenario(
  driver: Driver,
  scenario: RouteScenario,
  visitState: StateVisitor,
) {
  const steps = {
    [scenario.name]: () => openRoute(driver, scenario),
    ...scenario.steps,
  };
  for (const [stateName, runStep] of Object.entries(steps)) {
    await runStep(driver);
    if (scenario.requestFault !== 'no_response') {
      await waitForQueries(driver);
    }
    await waitForPaint(driver.phone);
    await visitState(`${scenario.route}.${stateName}`, driver.phone);
  }
}

async function listUncataloguedRoutes({ page }: Phone): Promise<string[]> {
  const names = await page.evaluate(() => window.appControls.listRouteNames());
  return names.filter(name => name !== 'Tabs' && !(name in CATALOGUE));
}

interface WalkOptions {
  harness: Harness;
  createUser: UserFactories[UserName];
  scenarios: RouteScenario[];
  phoneOptions?: PhoneOptions;
  visitState: StateVisitor;
}

/**
 * Runs one user's scenarios on one phone, which the caller closes. Returns a
 * description of each scenario that threw, and of each route without any.
 */
export async function walkScenarios({
  harness,
  createUser,
  scenarios,
  phoneOptions = {},
  visitState,
}: WalkOptions): Promise<string[]> {
  const user = await createUser();
  const phone = await harness.openPhone({
    ...phoneOptions,
    employeeId: user.isSignedOut ? undefined : user.id,
  });
  const { language = 'en' } = phoneOptions;
  const driver = createDriver(harness.server, phone, user, language);
  await waitForQueries(driver);

  const failures = (await listUncataloguedRoutes(phone)).map(
    route => `${route} has no scenario in CATALOGUE.`,
  );
  for (const scenario of scenarios) {
    const revertConditions = await applyConditions(driver, scenario);
    try {
      await runScenario(driver, scenario, visitState);
    } catch (error) {
      failures.push(`${scenario.route}.${scenario.name}: ${error}`);
    }
    await revertConditions();
  }
  return failures;
}
