import { advanceEndpoints } from '@muster/domain/advances/endpoints';
import { announcementEndpoints } from '@muster/domain/announcements/endpoints';
import { expenseEndpoints } from '@muster/domain/expenses/endpoints';
import { leaveEndpoints } from '@muster/domain/leave/endpoints';
import { payslipEndpoints } from '@muster/domain/payslips/endpoints';
import { taskEndpoints } from '@muster/domain/tasks/endpoints';
import { ticketEndpoints } from '@muster/domain/tickets/endpoints';
import { CommonActions } from '@react-navigation/native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/navigation-ref';
import { loadServices } from '../../src/services/services';
import type { Services } from '../../src/services/types';
import type { RootStackParamList } from '../../src/types/navigation';
import type { TabParamList } from '../../src/types/routes';
import { createTestDevice, type TestDevice } from '../stand-ins/test-device';
import { renderApp } from './support/render-app';
import { setUpServer } from './support/server-process';

// Runs once with Android's modules and once with iOS's; see jest.config.js.

/** The screens of an approved employee. */
type ScreenName = Exclude<
  keyof RootStackParamList,
  'Activation' | 'SignIn' | 'CodeEntry' | 'Onboarding' | 'Tabs'
>;
type ParamsLoader = (http: Services['http']) => Promise<object | undefined>;

const NO_PARAMS: ParamsLoader = async () => undefined;
const FIRST_PAGE = { query: {} };

async function getFirstId(page: Promise<{ items: { id: string }[] }>) {
  return { id: (await page).items[0]?.id };
}

const TABS: (keyof TabParamList)[] = ['Home', 'Attendance', 'Leave', 'Pay'];

const PARAMS_LOADERS: Record<ScreenName, ParamsLoader> = {
  AdvanceDetail: http =>
    getFirstId(http.request(advanceEndpoints.listAdvances, FIRST_PAGE)),
  AdvanceForm: NO_PARAMS,
  Advances: NO_PARAMS,
  AnnouncementDetail: http =>
    getFirstId(
      http.request(announcementEndpoints.listAnnouncements, FIRST_PAGE),
    ),
  Announcements: NO_PARAMS,
  AttendanceHistory: NO_PARAMS,
  DayDetail: async () => ({ date: '2027-02-04' }),
  ExpenseDetail: http =>
    getFirstId(http.request(expenseEndpoints.listClaims, FIRST_PAGE)),
  ExpenseForm: NO_PARAMS,
  Expenses: NO_PARAMS,
  Holidays: NO_PARAMS,
  LeaveDetail: http =>
    getFirstId(http.request(leaveEndpoints.listRequests, FIRST_PAGE)),
  LeaveCancellation: http =>
    getFirstId(http.request(leaveEndpoints.listRequests, FIRST_PAGE)),
  LeaveForm: NO_PARAMS,
  async LeaveStatement(http) {
    const { items } = await http.request(
      leaveEndpoints.listBalances,
      FIRST_PAGE,
    );
    return { id: items[0]?.leave_type_id };
  },
  async MediaViewer(http) {
    const { items } = await http.request(
      expenseEndpoints.listClaims,
      FIRST_PAGE,
    );
    return { ...items.flatMap(claim => claim.receipts)[0], title: 'Receipt' };
  },
  Notifications: NO_PARAMS,
  PayslipDetail: http =>
    getFirstId(http.request(payslipEndpoints.listPayslips, FIRST_PAGE)),
  PayslipPdf: http =>
    getFirstId(http.request(payslipEndpoints.listPayslips, FIRST_PAGE)),
  Payslips: NO_PARAMS,
  PendingUploads: NO_PARAMS,
  PermissionsPrimer: NO_PARAMS,
  PersonalDetails: NO_PARAMS,
  Profile: NO_PARAMS,
  Punch: NO_PARAMS,
  Regularizations: NO_PARAMS,
  Regularize: NO_PARAMS,
  Roster: NO_PARAMS,
  Sessions: NO_PARAMS,
  TaskDetail: http =>
    getFirstId(http.request(taskEndpoints.listTasks, FIRST_PAGE)),
  Tasks: NO_PARAMS,
  TicketForm: NO_PARAMS,
  Tickets: NO_PARAMS,
  TicketThread: http =>
    getFirstId(http.request(ticketEndpoints.listTickets, FIRST_PAGE)),
  Timesheet: NO_PARAMS,
  TrackingStatus: NO_PARAMS,
};

const server = setUpServer();
let device: TestDevice;

beforeAll(async () => {
  const { email, code, serverTime } = await server.addDemoEmployee();
  device = createTestDevice(server.url);
  device.clock.setTime(serverTime);
  const { auth } = await loadServices(device);
  await auth.signIn({ email, code });
}, 180_000);

/** Resolves once the screen's queries have succeeded. */
async function openScreen(name: string, params: object | undefined) {
  await renderApp(device);
  await screen.findByText('Before your first punch');
  const { queryClient } = await loadServices(device);

  await act(async () =>
    navigationRef.dispatch(CommonActions.reset({ routes: [{ name, params }] })),
  );
  await waitFor(() => {
    expect(queryClient.isFetching()).toBe(0);
    expect(screen.queryAllByLabelText('Loading')).toHaveLength(0);
  });
}

interface RenderedNode {
  type: unknown;
  children: (RenderedNode | string)[];
}

/** Lists the strings that have no `Text` ancestor. */
function listRawTexts(node: RenderedNode | string): string[] {
  if (typeof node === 'string') {
    return [node];
  }
  return node.type === 'Text' ? [] : node.children.flatMap(listRawTexts);
}

/** Lists what a phone would refuse or report: raw text, and failed queries. */
async function listRenderFaults(): Promise<string[]> {
  const { queryClient } = await loadServices(device);
  const queryErrors = queryClient
    .getQueryCache()
    .getAll()
    .flatMap(query => query.state.error?.message ?? []);
  return [...listRawTexts(screen.UNSAFE_root), ...queryErrors];
}

test.each(TABS)('renders the %s tab', async tab => {
  await openScreen('Tabs', { screen: tab });

  expect(navigationRef.getCurrentRoute()?.name).toBe(tab);
  expect(await listRenderFaults()).toEqual([]);
});

test.each(Object.entries(PARAMS_LOADERS))(
  'renders %s',
  async (name, loadParams) => {
    const { http } = await loadServices(device);

    await openScreen(name, await loadParams(http));

    expect(navigationRef.getCurrentRoute()?.name).toBe(name);
    expect(await listRenderFaults()).toEqual([]);
  },
);
