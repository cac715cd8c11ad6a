import { randomUUID } from 'node:crypto';
import { inspection } from '../support/samples';
import { setUpServer } from '../support/server';

const { org } = setUpServer();
const send = (body, person = org.worker) => person.post('/submissions', body);
const sendBatch = (submissions) => org.worker.post('/submissions/batch', { submissions });
const refusal = (status, code) => ({ status, body: { code } });

describe('a resend', () => {
  test('gets the same receipt', async () => {
    const body = inspection();
    expect((await send(body)).body).toEqual((await send(body)).body);
  });

  test('stores one row, even when the copies arrive together', async () => {
    const body = inspection({ condition: 'Failed' });
    const replies = await Promise.all(Array.from({ length: 8 }, () => send(body)));
    expect(replies.map(({ status }) => status)).toEqual(Array(8).fill(200));
    expect(await org.rows('submissions')).toHaveLength(1);
  });

  test('is known whatever order its keys are in', async () => {
    const body = inspection();
    await send(body);
    expect(
      (await send({ ...body, values: Object.fromEntries(Object.entries(body.values).reverse()) }))
        .status,
    ).toBe(200);
  });

  test('is known although the server cleaned its answers', async () => {
    const body = inspection({ notes: 'a\u0000b', leakDetails: 'Hidden' });
    await send(body);
    expect((await send(body)).status).toBe(200);
  });

  test('is known although its version has since become too old', async () => {
    const body = inspection();
    await send(body);
    await org.publishNewVersions(3);
    expect((await send(body)).status).toBe(200);
  });

  test('does not bring back a deleted submission', async () => {
    const body = inspection();
    await send(body);
    await org.manager.delete(`/submissions/${body.id}`);
    await send(body);
    expect(await org.rows('submissions')).toMatchObject([{ deletedAt: expect.any(String) }]);
  });
});

describe('an id in use', () => {
  test('is refused for other content', async () => {
    const id = await org.worker.submit();
    expect(await send(inspection({ asset: 'PUMP-99' }, { id }))).toMatchObject(
      refusal(409, 'id_in_use'),
    );
  });

  test('is refused for another person', async () => {
    const body = inspection();
    await send(body);
    expect(await send(body, org.colleague)).toMatchObject(refusal(409, 'id_in_use'));
  });
});

describe('form versions', () => {
  test('two behind is accepted', async () => {
    await org.publishNewVersions(2);
    expect((await send(inspection())).status).toBe(200);
  });

  test('three behind is too old', async () => {
    await org.publishNewVersions(3);
    expect(await send(inspection())).toMatchObject(refusal(409, 'form_version_too_old'));
  });

  test('one that the server does not know yet can be tried again', async () => {
    expect(await send(inspection({}, { formVersion: 2 }))).toMatchObject(
      refusal(409, 'form_version_unknown'),
    );
  });

  test('answers are judged by their own version', async () => {
    await org.publish(({ forms }) => (forms[0].fields[3].required = true));
    expect((await send(inspection())).status).toBe(200);
  });

  test('work on a withdrawn app is still accepted', async () => {
    await org.admin.delete('/admin/apps/pump-stations');
    expect((await send(inspection())).status).toBe(200);
  });
});

describe('answers', () => {
  test('that are invalid are each named', async () => {
    const { status, body } = await send(inspection({ pressure: 41, colour: 'red' }));
    expect([status, body.message]).toEqual([
      422,
      'values.pressure: Is above the maximum of 40\nvalues.colour: The form has no such field',
    ]);
  });

  test('lose the characters that PostgreSQL cannot store', async () => {
    await org.worker.submit({ notes: 'a\u0000b\ud800 🙂' });
    expect(await org.rows('submissions')).toMatchObject([{ answers: { notes: 'ab 🙂' } }]);
  });

  test('cannot name a photo that has not been uploaded', async () => {
    expect(await send(inspection({ photos: [{ id: randomUUID() }] }))).toMatchObject(
      refusal(409, 'media_missing'),
    );
  });

  test("cannot name someone else's photo", async () => {
    expect(
      await send(inspection({ photos: [{ id: await org.colleague.upload() }] })),
    ).toMatchObject(refusal(409, 'media_missing'));
  });
});

describe('a batch', () => {
  test('judges each item alone', async () => {
    const { body } = await sendBatch([
      inspection(),
      inspection({ pressure: 99 }),
      'junk',
      inspection(),
    ]);
    expect(body.results.map(({ code = 'stored' }) => code)).toEqual([
      'stored',
      'invalid_answers',
      'invalid_request',
      'stored',
    ]);
  });

  test('stores the first of two items with one id', async () => {
    const first = inspection();
    const { body } = await sendBatch([first, inspection({ asset: 'PUMP-2' }, { id: first.id })]);
    expect(body.results.map(({ code = 'stored' }) => code)).toEqual(['stored', 'id_in_use']);
  });
});

describe('limits', () => {
  test.each([
    ['a long answer', () => send(inspection({ notes: 'x'.repeat(20_001) })), 'limit of 20000'],
    ['a large submission', () => send(inspection({ notes: 'x'.repeat(140_000) })), '128 KB'],
    ['a long batch', () => sendBatch(Array(501).fill({})), '500 items'],
    [
      'a large batch',
      () => sendBatch(Array(120).fill(inspection({ notes: 'x'.repeat(19_000) }))),
      '2 MB',
    ],
  ])('the refusal of %s names the limit', async (_name, attempt, limit) => {
    expect((await attempt()).body.message).toContain(limit);
  });

  test('deep nesting is refused, not crashed on', async () => {
    const nested = JSON.stringify(inspection({ notes: 'HERE' })).replace(
      '"HERE"',
      '['.repeat(50_000) + ']'.repeat(50_000),
    );
    expect(
      (await org.worker.post('/submissions', nested, { type: 'application/json' })).status,
    ).toBe(422);
  });
});

describe('a correction', () => {
  test('leaves the first unchanged, and links the two', async () => {
    const replacesId = await org.worker.submit({ pressure: 39 });
    const id = await org.worker.submit({ pressure: 3.9 }, { replacesId });
    expect((await org.rows('submissions')).find((row) => row.id === replacesId)).toMatchObject({
      answers: { pressure: 39 },
      replacedById: id,
    });
  });

  test('can be made only by the author', async () => {
    const replacesId = await org.worker.submit();
    expect(await send(inspection({}, { replacesId }), org.manager)).toMatchObject(
      refusal(403, 'forbidden'),
    );
  });

  test('can be made only once, even by two phones at the same moment', async () => {
    const replacesId = await org.worker.submit();
    const replies = await Promise.all([1, 2].map(() => send(inspection({}, { replacesId }))));
    expect(replies.map(({ body }) => body.code ?? 'stored').sort()).toEqual([
      'already_replaced',
      'stored',
    ]);
  });
});
