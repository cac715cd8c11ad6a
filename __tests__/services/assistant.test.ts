import { eventually } from '../support/eventually';
import { setUpPhones } from '../support/phones';
import { setUpServer } from '../support/server';

const { server, org } = setUpServer({ withModel: true });
const phoneOf = setUpPhones(server);

let phone;
beforeEach(async () => {
  phone = await phoneOf(org.worker);
});
const threadOn = ({ services }) => services.assistant.thread('station-helper', 50);

function ask(turn) {
  server.model.script = () => turn;
  return phone.services.assistant.ask('station-helper', 'How are the pumps?');
}

test('a character split across chunks arrives whole', async () => {
  const { network } = phone.services.device;
  network.fetch = async (url, request) => {
    const byteByByte = new TransformStream({
      transform: (chunk, out) => chunk.forEach((byte) => out.enqueue(Uint8Array.of(byte))),
    });
    return new Response((await fetch(url, request)).body.pipeThrough(byteByByte));
  };
  await ask({ text: 'Süd 水 🙂' });
  expect(phone.services.assistant.live.getState().text).toBe('Süd 水 🙂');
});

test('a reply that breaks off keeps its partial text across a restart', async () => {
  await ask({ text: 'Half an answer', ending: 'cut' });
  await phone.restart();
  expect(await threadOn(phone)).toMatchObject([{ role: 'open', partialReply: 'Half an answer' }]);
});

test('a stream that ends without done is not taken for a whole reply', async () => {
  phone.spoil(() => ({ status: 200, body: 'event: token\ndata: {"text":"Half"}\n\n' }));
  await ask({});
  expect(await threadOn(phone)).toMatchObject([{ role: 'open', reason: { code: 'interrupted' } }]);
});

test('a retry replaces the partial text, and does not repeat the question', async () => {
  await ask({ text: 'Half', ending: 'cut' });
  server.model.script = () => ({ text: 'Whole' });
  await phone.services.assistant.retry((await threadOn(phone))[0]);
  expect((await threadOn(phone)).map(({ text }) => text)).toEqual(['Whole', 'How are the pumps?']);
});

test('Stop keeps what has come so far', async () => {
  const { assistant } = phone.services;
  const asking = ask({ text: 'So far', ending: 'hang' });
  await eventually(() => expect(assistant.live.getState().text).toBe('So far'));
  assistant.stop();
  await asking;
  expect(await threadOn(phone)).toMatchObject([{ partialReply: 'So far' }]);
});

test('a thread follows the user to another phone', async () => {
  await ask({ text: 'All is well.' });
  expect(await threadOn(await phoneOf(org.worker))).toEqual(await threadOn(phone));
});
