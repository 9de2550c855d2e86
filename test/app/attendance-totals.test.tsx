import { screen } from '@testing-library/react-native';
import {
  buildLeave,
  buildPair,
  buildPunch,
} from '../../domain/test/support/attendance';
import { createPhoneWithCachedHome } from './support/cached-home';
import { renderApp } from './support/render-app';
import { chooseOption, openScreen } from './support/running-app';
import { setUpServer } from './support/server-process';

const server = setUpServer();

/** Monday is both late and short, Tuesday is 2h 35m under way, and Friday is half leave. */
beforeEach(async () => {
  const punches = [
    ...buildPair('02-08 09:25', '02-08 16:25'),
    buildPunch('in', '02-09 09:00'),
  ];
  const leave = buildLeave('2027-02-12', {
    unit: 'half',
    half: 'second',
    hours: 4,
  });
  const { device } = await createPhoneWithCachedHome(server, {
    now: '02-09 11:35',
    scenario: { punches, approved_leave: [leave] },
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

test('the month marks the future half day of leave that it counts', async () => {
  await chooseOption('Month');
  expect(
    await screen.findByLabelText('Fri 12 Feb, On leave'),
  ).toBeOnTheScreen();
  expect(screen.getByText('On leave · 0.5')).toBeOnTheScreen();
});
