import { expect, test } from './support/fixtures';

async function openChat(phone) {
  await phone.openApp();
  await phone.openTab('Assistant');
  await phone.tap('Open: Station helper');
  return phone;
}

async function ask(phone, question) {
  await phone.field('Ask a question').fill(question);
  await phone.tap('Send');
  await expect(phone.text(/scripted stand-in, not a real model/)).toBeVisible();
  await expect(phone.button('Stop')).toBeHidden();
}

test("a question is answered from the org's records", async ({ newPhone, org }) => {
  await org.worker.submit({ asset: 'PUMP-4', condition: 'Worn' });
  await org.worker.submit({ asset: 'PUMP-5', condition: 'Good' });
  const phone = await openChat(await newPhone(org.manager));

  await ask(phone, 'Which pumps are worn this week?');

  await expect(phone.text(/^I found 1\.\s+• PUMP-4, on .*, by Ana/)).toBeVisible();
});

test('offline, the input is disabled and past threads can be read', async ({ newPhone, org }) => {
  const phone = await openChat(await newPhone(org.worker));
  await ask(phone, 'Which tasks are still open?');
  await phone.goOffline();
  await phone.restart();

  await openChat(phone);

  await expect(phone.text('Assistant needs a connection')).toBeVisible();
  await expect(phone.field('Ask a question')).toBeDisabled();
  await expect(phone.text('Which tasks are still open?')).toBeVisible();
});

test('an action runs only once it is confirmed', async ({ newPhone, org }) => {
  const phone = await openChat(await newPhone(org.worker));
  await ask(phone, 'Request a call-out for PUMP-12');
  await expect(phone.text('Maintenance call-out')).toBeVisible();
  expect(await org.rows('workflowRuns')).toEqual([]);

  await phone.tap('Confirm');

  await expect(phone.text('You confirmed, and the workflow started.')).toBeVisible();
  expect(await org.rows('workflowRuns')).toMatchObject([
    { workflowId: 'call-out', note: 'Request a call-out for PUMP-12' },
  ]);
});

test('a dismissed card stays dismissed after a restart', async ({ newPhone, org }) => {
  const phone = await openChat(await newPhone(org.worker));
  await ask(phone, 'Request a call-out');
  await phone.tap('Dismiss');
  await expect(phone.button('Confirm')).toBeHidden();

  await phone.restart();
  await openChat(phone);

  await expect(phone.text('You dismissed this. Nothing ran.')).toBeVisible();
});
