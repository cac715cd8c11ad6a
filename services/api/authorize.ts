import { accessSchema } from '@waypost/domain/auth';
import type { Device } from '../device/device';
import { reasonFor } from '../failure';
import { readReply, send } from './transport';

export interface Credentials {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

export interface SessionEvents {
  onRefreshed(credentials: Credentials): Promise<void>;
  /** Called only when our own server says so, never because it could not be reached. */
  onEnded(): void;
}

export type Headers = Record<string, string>;

export function createAuthorizer(
  device: Device,
  initial: Credentials,
  events: SessionEvents,
  closed: AbortSignal,
) {
  let credentials = initial;
  let refreshing: Promise<void> | undefined;

  async function fetchToken() {
    const call = {
      method: 'POST',
      path: '/auth/refresh',
      body: { refreshToken: credentials.refreshToken },
    } as const;
    const { accessToken } = readReply(await send(device, call, {}, closed), accessSchema);
    credentials = { ...credentials, accessToken };
    if (!closed.aborted) await events.onRefreshed(credentials);
  }

  /**
   * Makes a request as the user. On a 401 it refreshes once, shared by all who got one, and tries
   * again.
   */
  return async function authorized<Result>(
    request: (headers: Headers) => Promise<Result>,
  ): Promise<Result> {
    const attempt = () => request({ Authorization: `Bearer ${credentials.accessToken}` });
    const tried = credentials;
    try {
      return await attempt();
    } catch (error) {
      if (reasonFor(error).code !== 'unauthorized') throw error;
    }
    try {
      if (tried === credentials) {
        await (refreshing ??= fetchToken().finally(() => (refreshing = undefined)));
      }
      return await attempt();
    } catch (error) {
      if (['session_ended', 'unauthorized'].includes(reasonFor(error).code) && !closed.aborted) {
        events.onEnded();
      }
      throw error;
    }
  };
}
