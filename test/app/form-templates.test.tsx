import { describeIssue } from '@muster/domain/api/errors';
import { createTextSchema } from '@muster/domain/api/fields';
import { screen, userEvent } from '@testing-library/react-native';
import { z } from 'zod';
import { TextField } from '../../src/components/fields/TextField';
import { FormScreen } from '../../src/components/layout/FormScreen';
import { useZodForm } from '../../src/hooks/forms/useZodForm';
import { ApiError } from '../../src/services/http/api-error';
import {
  PREVIOUS_SCREEN_TEXT,
  renderTemplate,
} from './support/render-template';

const DISCARD_TITLE = 'Discard your changes?';
const CONFLICTING_REASON = 'Conflicting';

const timeoutError = new ApiError({ code: 'network_timeout', message: '' });

const schema = z
  .object({ reason: createTextSchema(100) })
  .refine(
    ({ reason }) => reason !== CONFLICTING_REASON,
    describeIssue({ code: 'conflict', message: 'The reason conflicts.' }),
  );

interface TestFormProps {
  save(values: z.output<typeof schema>): Promise<void>;
}

function ReasonForm({ save }: TestFormProps) {
  const form = useZodForm(schema, { reason: '' });
  return (
    <FormScreen title="Apply" form={form} onSubmit={save}>
      <TextField control={form.control} name="reason" label="Reason" />
    </FormScreen>
  );
}

async function enterReason(text: string) {
  await userEvent.paste(screen.getByLabelText('Reason'), text);
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

describe('FormScreen', () => {
  test('blocks an invalid form and shows the field error', async () => {
    const save = jest.fn();
    renderTemplate(<ReasonForm save={save} />);

    await pressButton('Submit');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
    expect(save).not.toHaveBeenCalled();
  });

  test('blocks a form with an issue that has no field', async () => {
    const save = jest.fn();
    renderTemplate(<ReasonForm save={save} />);
    await enterReason(CONFLICTING_REASON);

    await pressButton('Submit');

    expect(
      await screen.findByText(/changed in the meantime/),
    ).toBeOnTheScreen();
    expect(save).not.toHaveBeenCalled();
  });

  test('submits the parsed values and closes without a question', async () => {
    const save = jest.fn();
    renderTemplate(<ReasonForm save={save} />);
    await enterReason(' Wedding ');

    await pressButton('Submit');

    expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
    expect(save.mock.calls).toEqual([[{ reason: 'Wedding' }]]);
  });

  test('submits the same input again after a failure', async () => {
    const save = jest.fn().mockRejectedValueOnce(timeoutError);
    renderTemplate(<ReasonForm save={save} />);
    await enterReason('Wedding');
    await pressButton('Submit');
    await screen.findByText('The server is taking too long. Try again.');

    await pressButton('Submit');

    await screen.findByText(PREVIOUS_SCREEN_TEXT);
    expect(save).toHaveBeenNthCalledWith(2, { reason: 'Wedding' });
  });

  test('is read-only while it sends', async () => {
    renderTemplate(<ReasonForm save={() => new Promise(() => {})} />);
    await enterReason('Wedding');

    await pressButton('Submit');

    expect(screen.getByLabelText('Reason')).toHaveProp('readOnly', true);
  });

  test('marks a field that the server refuses', async () => {
    const error = new ApiError({
      code: 'invalid_request',
      message: '',
      fields: { reason: 'Invalid.' },
    });
    renderTemplate(<ReasonForm save={() => Promise.reject(error)} />);
    await enterReason('Wedding');

    await pressButton('Submit');

    expect(
      await screen.findByText('Check this and try again.'),
    ).toBeOnTheScreen();
  });

  test('disables submit and says why while offline', () => {
    renderTemplate(<ReasonForm save={jest.fn()} />, { isOnline: false });

    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });

  test('closes an untouched form without a question', async () => {
    renderTemplate(<ReasonForm save={jest.fn()} />);

    await pressButton('Back');

    expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
  });

  test('asks before discarding input whose submit failed', async () => {
    renderTemplate(<ReasonForm save={() => Promise.reject(timeoutError)} />);
    await enterReason('Wedding');
    await pressButton('Submit');

    await pressButton('Back');

    expect(await screen.findByText(DISCARD_TITLE)).toBeOnTheScreen();
  });
});

describe('the discard dialog', () => {
  async function openDiscardDialog() {
    const view = renderTemplate(<ReasonForm save={jest.fn()} />);
    await enterReason('Wedding');
    await pressButton('Back');
    await screen.findByText(DISCARD_TITLE);
    return view;
  }

  test('keeps the input on "Keep editing"', async () => {
    await openDiscardDialog();

    await pressButton('Keep editing');

    expect(screen.queryByText(DISCARD_TITLE)).toBeNull();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Wedding');
  });

  test('closes the form on "Discard"', async () => {
    await openDiscardDialog();

    await pressButton('Discard');

    expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
  });

  test('is hidden for as long as the app lock is up', async () => {
    const { setIsCovered } = await openDiscardDialog();

    setIsCovered(true);
    expect(screen.queryByText(DISCARD_TITLE)).toBeNull();

    setIsCovered(false);
    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
  });
});
