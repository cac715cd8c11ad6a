import type { OpenAI } from 'openai';
import type { Settings } from '../settings';

export type ModelMessage = OpenAI.ChatCompletionMessageParam;
export type ModelTool = OpenAI.ChatCompletionFunctionTool;

const PATIENCE_MS = 60_000;

export interface ModelRequest {
  messages: ModelMessage[];
  tools: ModelTool[];
  onText(text: string): void;
  signal: AbortSignal;
}

/** Streams one turn, and resolves with it whole. A stream that is cut short rejects. */
export type Model = (request: ModelRequest) => Promise<OpenAI.ChatCompletionMessage>;

type ModelSettings = Pick<Settings, 'ASSISTANT_BASE_URL' | 'ASSISTANT_MODEL' | 'ASSISTANT_API_KEY'>;

/** There is no default provider: without an address, no request ever leaves. */
export function createModel(settings: ModelSettings): Model | undefined {
  const {
    ASSISTANT_BASE_URL: baseURL,
    ASSISTANT_MODEL: model,
    ASSISTANT_API_KEY: apiKey = 'none',
  } = settings;
  if (!baseURL) return undefined;
  // The nulls keep the client from reading another service's credentials from the environment.
  const options = {
    baseURL,
    apiKey,
    organization: null,
    project: null,
    maxRetries: 1,
    timeout: PATIENCE_MS,
    logLevel: 'off',
  } as const;
  let client: OpenAI | undefined;

  return async ({ messages, tools, onText, signal }) => {
    client ??= new (await import('openai')).OpenAI(options);
    return client.chat.completions
      .stream({ model, messages, tools: tools.length > 0 ? tools : undefined }, { signal })
      .on('content', (text) => onText(text))
      .finalMessage();
  };
}
