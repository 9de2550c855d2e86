import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { navigationRef } from '../../src/navigation/navigation-ref';
import { pressButton } from './support/buttons';
import { createPhoneWithCachedHome } from './support/cached-home';
import { renderApp } from './support/render-app';
import { setUpServer } from './support/server-process';

const server = setUpServer();
const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();

beforeEach(() => exitApp.mockClear());

async function renderHome() {
  const { device } = await createPhoneWithCachedHome(server);
  await renderApp(device);
  await screen.findByText('Roster');
  return device;
}

function pressBackButton(): Promise<void> {
  return act(async () =>
    DeviceEventEmitter.emit('hardwareBackPress', { timeStamp: 0 }),
  );
}

const getRouteName = () => navigationRef.getCurrentRoute()?.name;

test('returns from another tab to Home', async () => {
  await renderHome();
  await userEvent.press(screen.getByRole('tab', { name: 'Leave' }));

  await pressBackButton();

  expect(getRouteName()).toBe('Home');
  expect(exitApp).not.toHaveBeenCalled();
});

test('asks before it discards typed text', async () => {
  await renderHome();
  act(() => navigationRef.navigate('TicketForm'));
  await userEvent.paste(screen.getByLabelText('Subject'), 'Payslip');

  await pressBackButton();

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('leaves a locked app without closing the covered screen', async () => {
  const device = await renderHome();
  await pressButton('Roster');
  act(() => device.lifecycle.setState('background'));
  await screen.findByRole('button', { name: 'Unlock' });

  await pressBackButton();

  expect(exitApp).toHaveBeenCalledTimes(1);
  expect(getRouteName()).toBe('Roster');
});
