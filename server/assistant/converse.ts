import { limits } from '@waypost/domain/limits';
import { cleanText } from '@waypost/domain/text';
import type { Reply } from './messages';
import type { Model, ModelMessage } from './model';
import { callTool, type Scope } from './tool';
import { toolsOf } from './tools';

const MOST_ROUNDS = 6;
const MOST_CALLS_A_ROUND = 5;
const PATIENCE_MS = 3 * 60 * 1000;

interface Listener {
  onText(text: string): void;
  /** Aborted when the user has left, which stops the model's request. */
  left: AbortSignal;
}

/** Lets the model call tools for a few rounds, and passes its words on as they come. */
export async function converse(
  model: Model,
  scope: Scope,
  opening: ModelMessage[],
  { onText, left }: Listener,
): Promise<Reply> {
  const messages = [...opening];
  const stopping = new AbortController();
  const stop = () => stopping.abort();
  const deadline = setTimeout(stop, PATIENCE_MS);
  left.addEventListener('abort', stop);

  let text = '';
  function say(words: string) {
    text += words;
    if (text.length > limits.textCharacters) stop();
    else onText(words);
  }

  try {
    for (let round = 1; round <= MOST_ROUNDS; round += 1) {
      // The last round offers no tools, so that the model has to answer.
      const tools = round < MOST_ROUNDS ? toolsOf(scope.agent) : [];
      const turn = await model({
        messages,
        tools: tools.map((tool) => tool.definition),
        onText: say,
        signal: stopping.signal,
      });
      const calls =
        turn.tool_calls?.filter((call) => call.type === 'function').slice(0, MOST_CALLS_A_ROUND) ??
        [];
      if (calls.length === 0) break;

      if (turn.content) say('\n\n');
      messages.push({ role: 'assistant', content: turn.content, tool_calls: calls });
      for (const call of calls) {
        messages.push({
          role: 'tool',
          tool_call_id: call.id,
          content: JSON.stringify(await callTool(scope, tools, call.function)),
        });
      }
    }
  } finally {
    clearTimeout(deadline);
  }

  stopping.signal.throwIfAborted();
  if (!text.trim() && scope.proposals.length === 0) throw new Error('The model gave no answer');
  return { text: cleanText(text).trim(), proposals: scope.proposals };
}
