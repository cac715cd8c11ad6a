import {
  Agent,
  createServer,
  request as forward,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { pipeline, type Readable, type Writable } from 'node:stream';
import { listenOnLoopback } from '../server/loopback';

export interface CannedReply {
  status: number;
  body?: string;
  headers?: Record<string, string>;
}

/** A reply is dropped or cut only after the server has done the work. */
export type NetworkFault =
  'drop-request' | 'cut-request' | 'drop-reply' | 'cut-reply' | 'hang' | CannedReply;

export const LOGIN_PAGE: CannedReply = {
  status: 200,
  headers: { 'content-type': 'text/html' },
  body: '<html><h1>Welcome to our Wi-Fi</h1></html>',
};

/**
 * Sits between phones and our own server on loopback, and spoils the calls that `faultFor` picks.
 */
export async function startFaultyProxy(target: string) {
  const agent = new Agent({ keepAlive: true });
  const proxy = {
    target,
    /** Is given each call, such as `POST /submissions`. It may take its time. */
    faultFor: (_call: string): NetworkFault | undefined | Promise<NetworkFault | undefined> =>
      undefined,
  };

  function pass(
    request: IncomingMessage,
    response: ServerResponse,
    fault: NetworkFault | undefined,
  ) {
    const hangUp = () => response.destroy();
    const { method, headers } = request;
    const onward = forward(proxy.target + request.url, { method, headers, agent }, (reply) => {
      reply.on('error', hangUp);
      if (fault === 'drop-reply') return reply.resume().once('end', hangUp);
      response.writeHead(reply.statusCode ?? 502, reply.headers);
      if (fault !== 'cut-reply') return pipeline(reply, response, () => {});
      return passHalf(reply, response, hangUp);
    });
    onward.on('error', hangUp);
    response.once('close', () => response.writableFinished || onward.destroy());
    if (fault !== 'cut-request') request.pipe(onward);
    else passHalf(request, onward, hangUp);
  }

  const server = createServer(async (request, response) => {
    const fault = await proxy.faultFor(`${request.method} ${request.url}`);
    if (fault === 'drop-request') response.destroy();
    else if (typeof fault === 'object') {
      request
        .resume()
        .once('end', () => response.writeHead(fault.status, fault.headers).end(fault.body));
    } else if (fault !== 'hang') pass(request, response, fault);
  });
  server.keepAliveTimeout = 0;
  const { host, stop } = await listenOnLoopback(server);
  return Object.assign(proxy, {
    url: `http://${host}`,
    stop: () => stop().finally(() => agent.destroy()),
  });
}

function passHalf(from: Readable, to: Writable, hangUp: () => void): void {
  from.once('data', (chunk: Buffer) => to.write(chunk.subarray(0, chunk.length / 2)));
  from.once('end', () => setImmediate(hangUp));
}
