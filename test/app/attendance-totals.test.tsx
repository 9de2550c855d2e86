import { screen } from '@testing-library/react-native';
import { buildPair, buildPunch } from '../../domain/test/support/attendance';
import { createPhoneWithCachedHome } from './support/cached-home';
import { renderApp } from './support/render-app';
import { chooseOption, openScreen } from './support/running-app';
import { setUpServer } from './support/server-process';

const server = setUpServer();

/** Monday is both late and short, and Tuesday is 2h 35m under way. */
beforeEach(async () => {
  const punches = [
    ...buildPair('02-08 09:25', '02-08 16:25'),
    buildPunch('in', '02-09 09:00'),
  ];
  const { device } = await createPhoneWithCachedHome(server, {
    now: '02-09 11:35',
    scenario: { punches },
  });
  await renderApp(device);
  await openScreen('Tabs', { screen: 'Attendance' });
});

test('the week’s total includes the open work interval', async () => {
  expect(await screen.findByText('9h 35m')).toBeOnTheScreen();
});

test('late days and late minutes each have their unit', async () => {
  expect(await screen.findByLabelText('Late, 1 day, 15 min')).toBeOnTheScreen();
});

test('the month counts a late and short day under each of its outcomes', async () => {
  await chooseOption('Month');
  await screen.findByLabelText('Left early, 1 day, 35 min');
  for (const text of ['Present · 2', 'Late · 1', 'Left early · 1']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});
