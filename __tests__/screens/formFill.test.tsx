import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as fieldCard from '@/components/ui/form/FieldCard';
import { findField, findText, happen, press, renderInspection } from '../support/renderApp';

afterEach(() => jest.restoreAllMocks());

async function type(label, text) {
  const field = await findField(label);
  await happen(() => fireEvent.changeText(field, text));
}

const leave = async (label) => fireEvent(await findField(label), 'blur');

test('a number is never rewritten while it is being typed', async () => {
  await renderInspection();
  for (const text of ['1', '1.', '1.50']) {
    await type('Pressure (bar)', text);
    expect(await findField('Pressure (bar)')).toHaveDisplayValue(text);
  }
});

test('a field is checked when it is left, and not before', async () => {
  await renderInspection();
  await type('Pressure (bar)', '1,234');
  expect(screen.queryByRole('alert')).toBeNull();

  await leave('Pressure (bar)');

  expect(await findText(/could be thousands or decimals/)).toBeVisible();
});

test('an error clears as soon as it is fixed', async () => {
  await renderInspection();
  await leave('Pump');
  await type('Pump', 'PUMP-1');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('details typed under a ticked box return when it is ticked again', async () => {
  await renderInspection();
  await press('Leak found', 'checkbox');
  await type('Where is the leak?', 'Flange');

  await press('Leak found', 'checkbox');
  await press('Leak found', 'checkbox');

  expect(await findField('Where is the leak?')).toHaveDisplayValue('Flange');
});

describe('what is redrawn', () => {
  async function labelsRedrawnBy(change) {
    await renderInspection();
    const FieldCard = jest.spyOn(fieldCard, 'FieldCard');
    await change();
    return [...new Set(FieldCard.mock.calls.map(([{ label }]) => label))];
  }

  test('by a keystroke is only its field', async () => {
    expect(await labelsRedrawnBy(() => type('Pump', 'P'))).toEqual(['Pump']);
  });

  test('by a tick is its field and those that depend on it', async () => {
    expect(await labelsRedrawnBy(() => press('Leak found', 'checkbox'))).toEqual([
      'Leak found',
      'Where is the leak?',
    ]);
  });
});

describe('a draft is saved', () => {
  test('by itself, within a few seconds', async () => {
    const { stored } = await renderInspection();
    await type('Notes', 'Half done');
    await waitFor(
      async () => expect(await stored()).toMatchObject([{ values: { notes: 'Half done' } }]),
      { timeout: 20_000 },
    );
  });

  test('on going to the background', async () => {
    const { phone, stored } = await renderInspection();
    await type('Notes', 'Half done');
    await happen(() => phone.hardware.events.emit('lifecycle', false));
    expect(await stored()).toHaveLength(1);
  });
});

test('leaving a draft that cannot be saved asks first, and says why', async () => {
  const { phone } = await renderInspection();
  await type('Notes', 'Half done');
  phone.beforeCall = (call) =>
    /REPLACE|network/.test(call)
      ? Promise.reject(new Error('database or disk is full'))
      : undefined;

  await press('Back');

  expect(await findText('Leave anyway')).toBeVisible();
  expect(screen.getAllByText(/storage is full/)[0]).toBeVisible();
});

describe("the submission's place", () => {
  const place = { lat: 1, lng: 2, accuracyM: 3 };

  async function placeSubmittedWith(locate) {
    const { stored } = await renderInspection({ parts: { locator: { locate } } });
    await type('Pump', 'PUMP-1');
    await press('Today');
    await press('Good', 'radio');
    await press('Submit');
    const [{ status, location }] = await stored();
    return { status, location };
  }

  test.each([
    ['is a fresh fix', async () => ({ place, takenAt: Date.now() }), place],
    ['is never a stale one', async () => ({ place, takenAt: Date.now() - 600_000 }), null],
    ['is not waited for', () => new Promise(() => {}), null],
  ])('%s', async (_name, locate, location) => {
    expect(await placeSubmittedWith(locate)).toEqual({ status: 'queued', location });
  });
});

test('a hidden field shows when it is required or controls another', async () => {
  const hiddenFields = { 'pump-inspection': ['asset', 'leak', 'notes'] };
  await renderInspection({
    seed: ({ preferences }) => preferences.put([{ id: 'pump-stations', hiddenFields }]),
  });
  expect(['Pump', 'Leak found', 'Notes'].filter((label) => screen.queryByLabelText(label))).toEqual(
    ['Pump', 'Leak found'],
  );
});
