import { act, screen, waitFor } from '@testing-library/react-native';
import { RESOURCES } from '../../src/i18n/resources';
import { preferencesChanged } from '../../src/redux/preferences-slice';
import { loadServices } from '../../src/services/services';
import { pressButton } from './support/buttons';
import { addPayslip, addTask, rejectOnboarding } from './support/records';
import { enterText, openScreen, startApp } from './support/running-app';
import { setUpServer } from './support/server-process';

const server = setUpServer();

test('an enormous number is answered with the field’s own limit', async () => {
  const app = await startApp(server);
  await openScreen('TaskDetail', { id: await addTask(app) });
  await pressButton('Log time');
  await enterText('Minutes', '9'.repeat(20));

  await pressButton('Save');

  expect(await screen.findByText('Enter 720 or less.')).toBeOnTheScreen();
});

test('the refusal of a second advance ends with the decision on the first', async () => {
  const REFUSAL = /only one pending advance/;
  const app = await startApp(server);
  await addPayslip(app);
  await openScreen('AdvanceForm');
  await enterText(/^Amount/, '500');
  await enterText('Reason', 'Rent');
  const { id } = await app.employee.post('/advances', {
    amount: '100',
    months: 1,
    reason: 'Fees',
  });
  await screen.findByText('View that request');
  await pressButton('Submit');
  await screen.findByText(REFUSAL);

  await app.admin.patch(`/admin/advances/${id}`, { status: 'approved' });

  await waitFor(() =>
    expect(screen.queryByText(REFUSAL)).not.toBeOnTheScreen(),
  );
});

describe('after a change of language on the first step of onboarding', () => {
  const SPANISH = RESOURCES.es.common;

  beforeEach(async () => {
    const app = await startApp(server, server.addJoiner);
    const { store } = await loadServices(app.device);
    await pressButton('Next');
    await screen.findByText('This is required.');
    await pressButton(/^Settings/);
    await act(async () =>
      store.dispatch(preferencesChanged({ language: 'es' })),
    );
    await pressButton(SPANISH.actions.back);
    await screen.findByText(RESOURCES.es.onboarding.personal.title);
  });

  test('the errors are in the new language', () => {
    expect(screen.getByText(SPANISH.validation.required)).toBeOnTheScreen();
  });

  test('there is no Back arrow', () => {
    expect(
      screen.queryByRole('button', { name: SPANISH.actions.back }),
    ).not.toBeOnTheScreen();
  });
});

describe('an ID photo', () => {
  const DAMAGED = /^That photo is damaged/;
  const DAMAGED_CONTENT = Buffer.from('not a photo');

  async function openReview() {
    const app = await startApp(server, server.addJoiner);
    await rejectOnboarding(app);
    async function choosePhoto(content?: Buffer) {
      app.offerFiles({ name: 'id.jpg', content });
      await pressButton('Choose from photos');
    }
    return { app, choosePhoto };
  }

  test('that is damaged is refused on its own step, until another is chosen', async () => {
    const { choosePhoto } = await openReview();
    await pressButton('Edit: ID photo');
    await choosePhoto(DAMAGED_CONTENT);
    await screen.findByText(DAMAGED);
    expect(screen.getByText('No photo yet')).toBeOnTheScreen();

    await choosePhoto();

    await waitFor(() =>
      expect(screen.queryByText(DAMAGED)).not.toBeOnTheScreen(),
    );
  });

  test('that is replaced takes the error of the last Send with it', async () => {
    const FAILURE = /couldn’t reach the server/;
    const { app, choosePhoto } = await openReview();
    app.proxy.injectFault('/me/onboarding', 'drop_request');
    await pressButton('Send for review');
    await screen.findByText(FAILURE);

    await pressButton('Edit: ID photo');
    await choosePhoto();
    await pressButton('Done');

    await screen.findByText('Send for review');
    expect(screen.queryByText(FAILURE)).not.toBeOnTheScreen();
  });
});
