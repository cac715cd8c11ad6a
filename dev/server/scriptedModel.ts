import { randomUUID } from 'node:crypto';
import { createServer, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { listenOnLoopback } from './loopback';

export interface ModelCall {
  messages: { role: string; content: string | null }[];
  tools?: { function: { name: string } }[];
}

export interface Turn {
  text?: string;
  call?: { name: string; input: object | string };
  /** How the stream goes wrong after the text, if it does. */
  ending?: 'cut' | 'hang';
}

export type Script = (request: ModelCall) => Turn;

/** Speaks the chat completions protocol on loopback, and says whatever its script tells it to. */
export async function startScriptedModel(script: Script, wordDelayMs = 0) {
  const model = { script, requests: [] as ModelCall[], openStreams: 0 };
  const server = createServer(async (request, response) => {
    const call = (await json(request)) as ModelCall;
    model.requests.push(call);
    model.openStreams += 1;
    response.once('close', () => (model.openStreams -= 1));
    await play(model.script(call), response, wordDelayMs);
  });
  const { host, stop } = await listenOnLoopback(server);
  return Object.assign(model, { url: `http://${host}/v1`, stop });
}

async function play(
  { text = '', call, ending }: Turn,
  response: ServerResponse,
  wordDelayMs: number,
) {
  function send(delta: object, finish_reason: string | null = null) {
    const chunk = {
      id: 'scripted',
      object: 'chat.completion.chunk',
      choices: [{ index: 0, delta, finish_reason }],
    };
    response.write(`data: ${JSON.stringify(chunk)}\n\n`);
  }

  response.writeHead(200, { 'content-type': 'text/event-stream' });
  send({ role: 'assistant' });
  for (const content of text.match(/\S+\s*/g) ?? []) {
    send({ content });
    if (wordDelayMs > 0) await sleep(wordDelayMs);
  }
  if (call) {
    // As real models do, the arguments come a few characters at a time.
    const input = typeof call.input === 'string' ? call.input : JSON.stringify(call.input);
    send({
      tool_calls: [
        {
          index: 0,
          id: randomUUID(),
          type: 'function',
          function: { name: call.name, arguments: '' },
        },
      ],
    });
    for (const piece of input.match(/.{1,5}/gsu) ?? []) {
      send({ tool_calls: [{ index: 0, function: { arguments: piece } }] });
    }
  }
  if (!ending) send({}, call ? 'tool_calls' : 'stop');
  if (ending !== 'hang') response.end(ending ? '' : 'data: [DONE]\n\n');
}
