import { act, screen, userEvent } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/navigation-ref';
import { pressButton } from './support/buttons';
import { createPhoneWithCachedHome } from './support/cached-home';
import { renderApp } from './support/render-app';
import { setUpServer } from './support/server-process';

type Element = ReturnType<typeof screen.getByRole>;

const server = setUpServer();

async function renderClaimForm({ isScreenReaderEnabled = false } = {}) {
  const { device } = await createPhoneWithCachedHome(server);
  device.system.isScreenReaderEnabled = isScreenReaderEnabled;
  await renderApp(device);
  act(() => navigationRef.reset({ routes: [{ name: 'ExpenseForm' }] }));
}

/** VoiceOver cannot focus an element inside an accessible view. */
function hasAccessibleAncestor({ parent }: Element): boolean {
  if (!parent) {
    return false;
  }
  const isHostView = typeof parent.type === 'string';
  return (
    (isHostView && parent.props.accessible) || hasAccessibleAncestor(parent)
  );
}

test.each([
  [' jp', 'JPY'],
  ['euro', 'EUR'],
  ['rupee nepal', 'NPR'],
  ['cordoba', 'NIO'],
])('the search "%s" finds the currency %s', async (searchText, code) => {
  await renderClaimForm();
  await pressButton(/^Currency/);

  await userEvent.paste(screen.getByLabelText('Search'), searchText);
  await userEvent.press(screen.getByRole('radio'));

  expect(
    screen.getByRole('button', { name: `Currency, ${code}` }),
  ).toBeOnTheScreen();
});

test('a screen reader can focus the options of a dropdown', async () => {
  await renderClaimForm({ isScreenReaderEnabled: true });

  await pressButton(/^Category/);

  const option = await screen.findByRole('radio', { name: 'Travel' });
  expect(hasAccessibleAncestor(option)).toBe(false);
});

test('a sheet is unmounted while another screen covers its own', async () => {
  await renderClaimForm({ isScreenReaderEnabled: true });
  await pressButton(/^Category/);
  const option = await screen.findByText('Travel');

  await act(async () => navigationRef.navigate('Notifications'));

  expect(option).not.toBeOnTheScreen();
});
