import { createParser } from 'eventsource-parser';
import { randomUUID } from 'node:crypto';
import { inspection, photo } from './samples';

/** Calls the real HTTP API as one person. */
export function clientFor(url, token) {
  function request(method, path, body, { type, signal } = {}) {
    const isJson = body !== undefined && !type;
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': type ?? 'application/json' }),
    };
    return fetch(url + path, {
      method,
      headers,
      signal,
      duplex: 'half',
      body: isJson ? JSON.stringify(body) : body,
    });
  }

  async function call(method, path, body, options) {
    const response = await request(method, path, body, options);
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: isJson ? JSON.parse(bytes.toString()) : bytes.toString(),
    };
  }

  /** Opens an event stream. Its `events` fill as they arrive. */
  async function stream(path, body) {
    const leaving = new AbortController();
    const response = await request('POST', path, body, { signal: leaving.signal });
    const events = [];
    const parser = createParser({
      onEvent: ({ event, data }) => events.push({ event, ...JSON.parse(data) }),
    });
    async function read() {
      for await (const text of response.body.pipeThrough(new TextDecoderStream())) {
        parser.feed(text);
      }
    }
    return { events, ended: read().catch(() => {}), leave: () => leaving.abort() };
  }

  async function pull(since = '') {
    const changes = [];
    let page = { cursor: since, more: true };
    while (page.more) {
      page = (await call('GET', `/sync?since=${page.cursor}`)).body;
      changes.push(...page.changes);
    }
    function records(entity) {
      const latest = new Map(
        changes.filter((change) => change.entity === entity).map(({ id, data }) => [id, data]),
      );
      return [...latest.values()].filter(Boolean);
    }
    return { changes, cursor: page.cursor, records };
  }

  async function succeed(method, path, body, options) {
    const reply = await call(method, path, body, options);
    if (reply.status !== 200) throw new Error(`${method} ${path}: ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  return {
    request,
    call,
    stream,
    pull,
    get: (path) => call('GET', path),
    post: (path, body, options) => call('POST', path, body, options),
    put: (path, body, options) => call('PUT', path, body, options),
    patch: (path, body) => call('PATCH', path, body),
    delete: (path) => call('DELETE', path),
    decide: (run, decision, comment, id = randomUUID()) =>
      call('POST', `/approvals/${run.id}`, { id, stepId: run.currentStepId, decision, comment }),
    /** These three return the new record's id. */
    submit: async (values, extra) =>
      (await succeed('POST', '/submissions', inspection(values, extra))).id,
    upload: async (bytes) =>
      (
        await succeed('PUT', `/media/${randomUUID()}`, bytes ?? (await photo()), {
          type: 'image/jpeg',
        })
      ).id,
    assign: async (assignee, fields) =>
      (
        await succeed('POST', '/tasks', {
          id: randomUUID(),
          appId: 'pump-stations',
          title: 'Inspect PUMP-12',
          assigneeId: assignee.id,
          ...fields,
        })
      ).id,
  };
}
