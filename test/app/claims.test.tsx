import { MAX_MEDIA_BYTES } from '@muster/domain/media/schemas';
import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from './support/buttons';
import { addDraftClaim } from './support/records';
import {
  chooseOption,
  enterText,
  listOpenScreens,
  openScreen,
  startApp,
  type RunningApp,
} from './support/running-app';
import { setUpServer } from './support/server-process';

const server = setUpServer();
let app: RunningApp;

beforeEach(async () => {
  app = await startApp(server);
});

async function addReceipt(name = 'taxi.jpg') {
  app.offerFiles({ name });
  await pressButton('Photos');
  await screen.findByText(name);
}

async function fillNewClaim() {
  await openScreen('Expenses');
  await pressButton('New claim');
  await enterText('Amount', '450');
  await pressButton(/^Category/);
  await chooseOption('Travel');
  await addReceipt();
  await app.waitUntilIdle();
}

async function openSavedDraft() {
  const path = `/expense-claims/${await addDraftClaim(app)}`;
  await openScreen('Expenses');
  await pressButton(/₹100\.00/);
  await app.waitUntilIdle();
  return path;
}

async function pressAndLoseReply(label: string, path = '/expense-claims') {
  app.proxy.injectFault(path, 'drop_response', 1);
  await pressButton(label);
  await screen.findByText(/couldn’t reach the server/);
}

async function submitClaim() {
  await pressButton('Submit claim');
  await screen.findByText('Claim submitted');
}

async function listStoredClaims() {
  const { items } = await app.employee.get('/expense-claims');
  return items.map(
    (claim: { status: string; amount: string; receipts: unknown[] }) =>
      `${claim.status} ${claim.amount}, receipts: ${claim.receipts.length}`,
  );
}

describe('a saved draft', () => {
  test('reopens offline with the edit that a slow save stored', async () => {
    const path = await openSavedDraft();
    await enterText('Amount', '900');
    await addReceipt();
    const deliverReply = await app.holdReply(path, () =>
      pressButton('Save as draft'),
    );
    await app.goOffline();
    deliverReply();

    await pressButton(/₹900\.00/);
    await app.goOnline();
    await submitClaim();

    expect(await listStoredClaims()).toEqual(['submitted 900.00, receipts: 2']);
  });

  test('that another phone has edited is refused once, and then shows that edit', async () => {
    const path = await openSavedDraft();
    await app.employee.patch(path, { amount: '900' });

    await pressButton('Submit claim');
    await screen.findByText(/changed elsewhere/);
    await screen.findByDisplayValue('900.00');
    await submitClaim();

    expect(await listStoredClaims()).toEqual(['submitted 900.00, receipts: 1']);
  });

  test('is patched with only the fields that were changed', async () => {
    const path = await openSavedDraft();
    await enterText('Amount', '900');
    await pressButton('Save as draft');
    await screen.findByText(/^Draft saved/);

    const patch = app.proxy
      .listRequests(path)
      .find(({ body }) => body.length > 0);
    expect(Object.keys(JSON.parse(String(patch?.body)))).toEqual([
      'amount',
      'previous',
    ]);
  });

  test('can be discarded again after a lost reply', async () => {
    const path = await openSavedDraft();
    await pressButton('Discard draft');
    await pressAndLoseReply('Discard', path);

    await pressButton('Discard');

    expect(await screen.findByText('No claims yet')).toBeOnTheScreen();
  });
});

describe('"Finish later"', () => {
  async function finishLaterOffline() {
    await app.goOffline();
    await fillNewClaim();
    await pressButton('Finish later');
    await app.goOnline();
  }

  test('makes sign-out ask first', async () => {
    await finishLaterOffline();
    await openScreen('Profile');

    await pressButton('Sign out');

    expect(
      await screen.findByText(/1 draft hasn’t been sent/),
    ).toBeOnTheScreen();
  });

  test('leaves neither draft nor file after a confirmed sign-out', async () => {
    const { files, storage } = app.device;
    await finishLaterOffline();
    await openScreen('Profile');
    await pressButton('Sign out');

    await pressButton('Sign out anyway');

    expect(files.storedFiles.size).toBe(0);
    expect(storage.stores.state.getItem('drafts')).not.toContain('taxi.jpg');
  });

  test('lists the claim under Pending uploads, from where it is sent', async () => {
    await finishLaterOffline();
    await app.restartApp();
    await openScreen('PendingUploads');

    await pressButton('Finish');
    await submitClaim();

    expect(await listStoredClaims()).toEqual(['submitted 450.00, receipts: 1']);
    expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen();
  });

  test('leaves no file on the phone once the claim is discarded', async () => {
    await finishLaterOffline();
    await openScreen('PendingUploads');

    await pressButton('Discard');
    await pressButton('Discard draft');

    const { storedFiles, temporaryFiles } = app.device.files;
    expect([...storedFiles.keys(), ...temporaryFiles.keys()]).toEqual([]);
  });

  test('reports a failed storage write, and keeps the form open', async () => {
    await app.goOffline();
    jest.spyOn(console, 'warn').mockImplementation();
    app.device.storage.stores.state.setItem = () => {
      throw new Error('The disk is full.');
    };
    await fillNewClaim();

    await pressButton('Finish later');

    expect(
      await screen.findByText(/couldn’t keep the claim/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('450');
  });

  test('after a lost reply lists the claim as submitted only', async () => {
    await fillNewClaim();
    await pressAndLoseReply('Submit claim');

    await pressButton('Finish later');

    await screen.findByRole('button', { name: 'New claim' });
    expect(screen.getByText('Submitted')).toBeOnTheScreen();
    expect(screen.queryByText(/edits weren’t saved/)).toBeNull();
  });
});

test('a slow submit closes its form, and not the receipt opened above it', async () => {
  await fillNewClaim();
  const deliverReply = await app.holdReply('/expense-claims', () =>
    pressButton('Submit claim'),
  );
  await pressButton('Receipt 1');

  deliverReply();

  await waitFor(() =>
    expect(listOpenScreens()).toEqual(['Tabs', 'Expenses', 'MediaViewer']),
  );
});

test('a claim that was saved as a draft without a reply can be submitted', async () => {
  await fillNewClaim();
  await pressAndLoseReply('Save as draft');

  await submitClaim();

  expect(await listStoredClaims()).toEqual(['submitted 450.00, receipts: 1']);
});

describe('a receipt', () => {
  test('that was picked offline uploads when the network returns', async () => {
    await app.goOffline();
    await fillNewClaim();

    await app.goOnline();

    expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
  });

  test('whose upload failed is uploaded by the submit', async () => {
    app.proxy.injectFault('/media', 'drop_request', 1);
    await fillNewClaim();
    await screen.findByText('Upload failed');

    await submitClaim();

    expect(await listStoredClaims()).toEqual(['submitted 450.00, receipts: 1']);
  });

  test('whose upload keeps failing blocks the submit', async () => {
    app.proxy.injectFault('/media', 'drop_request');
    await fillNewClaim();

    await pressButton('Submit claim');

    await screen.findByText(/couldn’t reach the server/);
    expect(await listStoredClaims()).toEqual([]);
  });

  test.each([
    [
      /“scan.jpg” is over 10/,
      [{ name: 'scan.jpg', content: Buffer.alloc(MAX_MEDIA_BYTES + 1) }],
    ],
    [
      /“notes.jpg” isn’t a readable/,
      [{ name: 'notes.jpg', content: Buffer.from('plain text') }],
    ],
    [
      /“6.jpg” wasn’t added/,
      [1, 2, 3, 4, 5, 6].map(number => ({ name: `${number}.jpg` })),
    ],
  ])('is refused with the message %s', async (message, files) => {
    await openScreen('ExpenseForm');
    app.offerFiles(...files);

    await pressButton('Photos');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});
