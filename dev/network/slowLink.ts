import { connect, createServer, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { listenOnLoopback } from '../server/loopback';

const PACKET_BYTES = 1400;

interface Link {
  roundTripMs: number;
  bitsASecond?: number;
}

/** A loopback proxy to our own server that is as far away, and as narrow, as a mobile link. */
export async function startSlowLink(target: string, link: Link) {
  const { hostname, port } = new URL(target);
  const server = createServer({ noDelay: true }, (phone) => {
    const backend = connect({ host: hostname, port: Number(port), noDelay: true });
    void carry(phone, backend, link);
    void carry(backend, phone, link);
  });
  const { host, stop } = await listenOnLoopback(server);
  return { url: `http://${host}`, stop };
}

async function carry(from: Socket, to: Socket, { roundTripMs, bitsASecond }: Link): Promise<void> {
  const onArrival = (action: () => void) => setTimeout(action, roundTripMs / 2);
  to.on('error', () => from.destroy());
  try {
    for await (const chunk of from as AsyncIterable<Buffer>) {
      const step = bitsASecond ? PACKET_BYTES : chunk.length;
      for (let start = 0; start < chunk.length && !to.destroyed; start += step) {
        const packet = chunk.subarray(start, start + step);
        if (bitsASecond) await sleep((packet.length * 8000) / bitsASecond);
        onArrival(() => to.write(packet));
      }
    }
    onArrival(() => to.end());
  } catch {
    to.destroy();
  }
}
