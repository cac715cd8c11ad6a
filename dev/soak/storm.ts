import { setTimeout as sleep } from 'node:timers/promises';
import { totalOf } from '@/services/sync/status';
import type { Backend } from './backend';
import type { Ledger } from './ledger';
import { finishDrafts, takeTurn, type Shift } from './work';

const MOST_SERVER_FAULTS = 120;
const LEAST_SUBMISSIONS_BETWEEN = 200;
const MOST_CALM_ROUNDS = 30;
const EXPLAINED = /disk is full|app was killed|phone is (signedOut|broken)|task is no longer/;

export interface Goal {
  submissions: number;
  faults: number;
  deadline: number;
}

/** Everyone works, and faults strike, until the goal is reached. */
export async function runStorm(
  backend: Backend,
  shifts: Shift[],
  ledger: Ledger,
  goal: Goal,
): Promise<void> {
  const isOver = () =>
    Date.now() > goal.deadline ||
    (ledger.captured.size >= goal.submissions && ledger.faultCount() >= goal.faults);

  async function work(shift: Shift) {
    const { member } = shift;
    member.state.isStormy = true;
    while (!isOver()) {
      await member.strikeBetweenTurns();
      try {
        if (await member.recover()) await takeTurn(shift);
      } catch (error) {
        if (!EXPLAINED.test(String(error))) ledger.strayErrors.push(String(error));
      }
      await sleep(50);
    }
    member.state.isStormy = false;
  }

  async function hurtServer() {
    const spacing = Math.max(goal.submissions / MOST_SERVER_FAULTS, LEAST_SUBMISSIONS_BETWEEN);
    for (let due = spacing; !isOver();) {
      for (const [kind, strike] of Object.entries(backend.faults)) {
        while (ledger.captured.size < due && !isOver()) await sleep(50);
        if (isOver()) return;
        ledger.noteFault(kind);
        await strike();
        due = ledger.captured.size + spacing;
      }
    }
  }

  await Promise.all([hurtServer(), ...shifts.map(work)]);
}

/** With the faults over, syncs until nothing moves. Says whether that point was reached. */
export async function calmDown({ db }: Backend, shifts: Shift[]): Promise<boolean> {
  async function drain(shift: Shift): Promise<boolean> {
    if (!(await shift.member.recover())) return false;
    const { sync, status, db: onPhone } = shift.member.phone.services;
    await finishDrafts(shift);
    await sync.runNow();
    return (
      !status.getState().failure &&
      totalOf(await onPhone.read(({ outbox }) => outbox.counts())).waiting === 0
    );
  }

  let quietRounds = 0;
  for (let round = 0; round < MOST_CALM_ROUNDS && quietRounds < 2; round += 1) {
    const drained = await Promise.all(shifts.map(drain));
    const running = await db
      .selectFrom('workflowRuns')
      .select('id')
      .where('status', '=', 'running')
      .execute();
    // The second quiet round lets every phone pull what the others sent in the first.
    quietRounds = drained.every(Boolean) && running.length === 0 ? quietRounds + 1 : 0;
    if (quietRounds === 0) await sleep(2000);
  }
  return quietRounds === 2;
}
