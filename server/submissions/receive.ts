import { byId } from '@waypost/domain/collections';
import { Refusal } from '@waypost/domain/refusals';
import type { Receipt } from '@waypost/domain/submissions';
import type { Caller } from '../auth/callers';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import { anyOf } from '../database/expressions';
import { judge, readArrival, type Accepted, type Arrival } from './judge';
import { loadLinkCheck } from './links';
import { storeSubmissions, type Stored } from './store';

/** Judges each submission alone and stores the good ones once. Answers in the order given. */
export async function receiveSubmissions(
  { db, catalogs }: Context,
  caller: Caller,
  bodies: unknown[],
): Promise<(Receipt | Refusal)[]> {
  const catalog = await catalogs.of(caller);
  const arrivals = eachAlone(bodies, readArrival);
  const judged = eachAlone(arrivals, (arrival) => judge(arrival, catalog, caller.timeZone));
  const verdicts = eachAlone(judged, await loadLinkCheck(db, caller, withoutRefusals(judged)));

  const stored = byId(await storeSubmissions(db, caller, catalog, withoutRefusals(verdicts)));
  // A resend is known by its id before any verdict: its form may have moved on since it was stored.
  const others = withoutRefusals(arrivals).filter(({ id }) => !stored.has(id));
  for (const row of await findStored(db, caller.orgId, others)) stored.set(row.id, row);

  return arrivals.map((arrival, index) => {
    if (arrival instanceof Refusal) return arrival;
    const row = stored.get(arrival.id);
    return row ? receiptFor(caller, arrival, row) : whyNotStored(verdicts[index]);
  });
}

/** Applies a step to each item not yet refused. One item's refusal leaves the rest alone. */
function eachAlone<In, Out>(items: (In | Refusal)[], step: (item: In) => Out): (Out | Refusal)[] {
  return items.map((item) => {
    try {
      return item instanceof Refusal ? item : step(item);
    } catch (error) {
      if (error instanceof Refusal) return error;
      throw error;
    }
  });
}

function withoutRefusals<Item>(items: (Item | Refusal)[]): Item[] {
  return items.filter((item): item is Item => !(item instanceof Refusal));
}

async function findStored(db: Database, orgId: string, arrivals: Arrival[]): Promise<Stored[]> {
  if (arrivals.length === 0) return [];
  return db
    .selectFrom('submissions')
    .select(['id', 'userId', 'fingerprint', 'syncedAt'])
    .where('orgId', '=', orgId)
    .where('id', '=', anyOf(arrivals.map(({ id }) => id)))
    .execute();
}

function receiptFor(
  caller: Caller,
  arrival: Arrival,
  { id, userId, fingerprint, syncedAt }: Stored,
): Receipt | Refusal {
  if (userId === caller.id && fingerprint === arrival.fingerprint) return { id, syncedAt };
  return new Refusal('id_in_use', 'A submission with other content already has this id');
}

function whyNotStored(verdict: Accepted | Refusal | undefined): Refusal {
  if (verdict instanceof Refusal) return verdict;
  // Its id is free, so the only unique index left to stop it is the one on `replaces_id`.
  return new Refusal('already_replaced', 'That submission has already been corrected');
}
