import { expect, test } from './support/fixtures';

async function startTask(phone, title, assignee) {
  await phone.openApp();
  await phone.openTab('Tasks');
  await phone.tap('New task');
  await phone.field('Title').fill(title);
  await phone.tap('Assignee: Choose');
  await phone.page.getByRole('searchbox').fill(assignee);
  await phone.choose(new RegExp(`^${assignee}`));
}

test('a reminder fires on time, and tapping it opens the task', async ({ newPhone, org }) => {
  const phone = await newPhone(org.manager);
  const { clock } = phone.page;
  const remindAt = Math.ceil(Date.now() / 60_000 + 1) * 60_000;
  await clock.install();
  await startTask(phone, 'Order new seals', 'Marta');
  await phone.tap('Reminder: Choose');
  await phone.page
    .getByLabel('Reminder', { exact: true })
    .fill(new Date(remindAt).toISOString().slice(0, 16));
  await phone.tap('Done');
  await phone.tap('Assign');
  await expect(phone.button(/^Order new seals/)).toBeVisible();
  const notification = phone.button('Task reminder: Order new seals');

  await clock.pauseAt(remindAt - 1000);
  await expect(notification).toBeHidden();
  await clock.runFor(1500);
  await expect(notification).toBeVisible();

  await clock.resume();
  await notification.click();
  await expect(phone.heading('Task')).toBeVisible();
});

test('approving moves a run to its next step and records the approver', async ({
  newPhone,
  org,
}) => {
  const phone = await newPhone(org.manager);
  await org.worker.submit({ condition: 'Failed', leak: true, leakDetails: 'Shaft seal' });
  await phone.tap(/^Failed pump: PUMP-12 Waiting for your approval/);
  await expect(phone.text('Shaft seal')).toBeVisible();

  await phone.tap('Approve');

  await expect(phone.text(/^Approved · Marta/)).toBeVisible();
  const [run] = await org.rows('workflowRuns');
  expect(run.currentStepId).toBe('approve-shutdown');
  expect(run.history[0]).toMatchObject({ stepId: 'confirm-failure', by: org.manager.id });
});

test('two people: assign, be told, fill offline, sync, approve offline, sync', async ({
  newPhone,
  org,
}) => {
  const marta = await newPhone(org.manager);
  const ana = await newPhone(org.worker);

  await startTask(marta, 'Inspect PUMP-12', 'Ana');
  await marta.tap('Form: Choose');
  await marta.choose('Pump inspection');
  await marta.field('Pump').fill('PUMP-12');
  await marta.tap('Assign');

  await ana.tap('Inspect PUMP-12 Marta assigned this to you');
  await ana.goOffline();
  await ana.tap('Fill in the form');
  await expect(ana.field('Pump')).toHaveValue('PUMP-12');
  await ana.tap('Today');
  await ana.choose('Failed');
  await ana.tap('Submit');
  await expect(ana.page.getByRole('radio', { name: 'Done' })).toBeChecked();
  await ana.goOnline();

  await marta.tap(/^Failed pump: PUMP-12 Waiting for your approval/);
  await marta.goOffline();
  await marta.tap('Approve');
  await expect(marta.text('Approval queued')).toBeVisible();
  await marta.goOnline();

  await ana.tap('Failed pump: PUMP-12 Marta approved this');
  await expect(ana.text('Urgent')).toBeVisible();
  const [submission] = await org.rows('submissions');
  expect(await org.rows('tasks')).toMatchObject([{ status: 'done', submissionId: submission.id }]);
});

test('rejecting needs a comment', async ({ newPhone, org }) => {
  const phone = await newPhone(org.manager);
  await org.worker.submit({ condition: 'Failed' });
  await phone.tap('Approvals (1)');
  await phone.tap(/^PUMP-12.*Confirm the failure/);

  await phone.tap('Reject');

  await expect(phone.text('Say what needs correcting')).toBeVisible();
  expect(await org.rows('workflowRuns')).toMatchObject([{ status: 'waiting_approval' }]);
});
