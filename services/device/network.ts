import type { AxiosRequestConfig } from 'axios';
import { fetch } from 'expo/fetch';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import type { Unsubscribe } from './device';

interface StreamRequest {
  method: string;
  headers: Record<string, string>;
  body: string;
  signal: AbortSignal;
}

export interface Network {
  adapter: AxiosRequestConfig['adapter'];
  /** For event streams, which axios cannot read on a phone. */
  fetch(
    url: string,
    request: StreamRequest,
  ): Promise<Pick<Response, 'ok' | 'status' | 'body' | 'text'>>;
  isConnected(): Promise<boolean>;
  /** Only a hint to try now: a request is what decides whether the server can be reached. */
  onChange(listener: () => void): Unsubscribe;
}

export const network: Network = {
  adapter: 'xhr',
  fetch: (url, request) => fetch(url, request),
  isConnected: async () => (await getNetworkStateAsync()).isConnected ?? true,
  onChange(listener) {
    const subscription = addNetworkStateListener(() => listener());
    return () => subscription.remove();
  },
};
