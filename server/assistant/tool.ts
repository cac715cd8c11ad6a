import { parseOrRefuse, Refusal } from '@waypost/domain/refusals';
import { z } from 'zod';
import type { Catalog, Part } from '../apps/catalog';
import type { Caller } from '../auth/callers';
import type { Database } from '../database/connect';
import type { Proposal } from './messages';
import type { ModelTool } from './model';

/** Who is asking which agent. Every tool works inside it, whatever the model asks for. */
export interface Scope {
  db: Database;
  caller: Caller;
  catalog: Catalog;
  agent: Part<'agents'>;
  proposals: Proposal[];
}

export interface Tool {
  definition: ModelTool;
  run(scope: Scope, input: unknown): Promise<object>;
}

export function defineTool<Input extends z.ZodType>(
  name: string,
  description: string,
  input: Input,
  run: (scope: Scope, input: z.output<Input>) => Promise<object>,
): Tool {
  const parameters = z.toJSONSchema(input, { io: 'input', target: 'openapi-3.0' });
  return {
    definition: { type: 'function', function: { name, description, parameters } },
    run: (scope, given) => run(scope, parseOrRefuse(input, given)),
  };
}

/** A mistake by the model goes back to it as the result, so that it can correct itself. */
export async function callTool(
  scope: Scope,
  tools: Tool[],
  call: { name: string; arguments: string },
): Promise<object> {
  const tool = tools.find(({ definition }) => definition.function.name === call.name);
  if (!tool) return { error: 'There is no such tool' };
  try {
    return await tool.run(scope, JSON.parse(call.arguments || '{}'));
  } catch (error) {
    if (error instanceof SyntaxError) return { error: 'The arguments are not valid JSON' };
    if (error instanceof Refusal) return { error: error.message };
    throw error;
  }
}

const MOST_RESULT_CHARACTERS = 24_000;
const MOST_TEXT_CHARACTERS = 400;

/** As many of the rows as fit in one result, with long text cut. */
export function bounded(rows: object[]): unknown[] {
  const shown: unknown[] = [];
  let room = MOST_RESULT_CHARACTERS;
  for (const row of rows) {
    const json = JSON.stringify(row, (_key, value: unknown) =>
      typeof value === 'string' && value.length > MOST_TEXT_CHARACTERS
        ? `${value.slice(0, MOST_TEXT_CHARACTERS)}… (cut)`
        : value,
    );
    room -= json.length;
    if (room < 0) break;
    shown.push(JSON.parse(json));
  }
  return shown;
}
