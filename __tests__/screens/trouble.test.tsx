import { screen } from '@testing-library/react-native';
import { TASK_DEFAULTS } from '@waypost/domain/tasks';
import { findText, press, renderApp } from '../support/renderApp';

afterEach(() => jest.restoreAllMocks());

test('a failed read shows the crash screen, and Try again brings the app back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = await renderApp();
  const { beforeCall } = phone;
  phone.beforeCall = () => Promise.reject(new Error('disk I/O error'));
  await press(/Tasks/, 'tab');
  expect(await findText('Waypost hit a problem')).toBeVisible();

  phone.beforeCall = beforeCall;
  await press('Try again');

  expect(await findText('Pump stations')).toBeVisible();
});

test('a task with a reminder says so when notifications are off', async () => {
  const refuse = async () => false;
  const notifications = {
    isAllowed: refuse,
    askPermission: refuse,
    scheduledIds: async () => [],
    onTap: () => () => {},
  };
  const task = {
    ...TASK_DEFAULTS,
    id: 'task',
    appId: 'pump-stations',
    title: 'Order seals',
    assigneeId: 'ana',
    remindAt: '2099-01-01T09:00:00Z',
  };
  await renderApp({ parts: { notifications }, seed: ({ tasks }) => tasks.put([task]) });

  await press(/Tasks/, 'tab');
  await press(/Order seals/);

  expect(await findText(/Notifications are off/)).toBeVisible();
});

test("a worker is shown no manager's tabs", async () => {
  await renderApp();
  await findText('Assistant');
  expect(screen.getAllByRole('tab')).toHaveLength(3);
});
