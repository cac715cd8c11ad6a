import { groupBy } from '@waypost/domain/collections';
import { Command } from 'commander';
import { drawSignature } from '../demo/pictures';
import { createRandom } from '../random';
import { provision } from '../server/standInSignIn';
import { SOAK_ORG, startBackend, type Backend } from './backend';
import { runChecks, type Finding } from './checks';
import { createLedger } from './ledger';
import { calmDown, runStorm } from './storm';
import { createTroubledPhone, type TroubledPhone } from './troubledPhone';

const MANAGERS = 3;
const PROGRESS_MS = 5000;

const options = new Command('npm run soak --')
  .description(
    'Runs simulated phones against the real server while faults strike, then checks that nothing was lost or doubled.',
  )
  .option('--seed <number>', 'seeds what people do and which faults strike', Number, 1)
  .option('--phones <count>', 'how many phones', Number, 20)
  .option('--submissions <count>', 'go on until at least this many', Number, 100_000)
  .option('--faults <count>', 'and at least this many', Number, 10_000)
  .option('--minutes <count>', 'give up after this long', Number, 60)
  .parse()
  .opts<Record<'seed' | 'phones' | 'submissions' | 'faults' | 'minutes', number>>();

async function soak(backend: Backend, members: TroubledPhone[]): Promise<Finding[]> {
  const ledger = createLedger();
  const seeds = createRandom(options.seed);
  const newRandom = () => createRandom(seeds.between(0, 2 ** 31));
  await provision(backend.db, { org: SOAK_ORG, role: 'admin', name: 'admin' });
  await backend.publish();
  for (let index = 0; index < options.phones; index += 1) {
    const role = index < MANAGERS ? 'manager' : 'worker';
    members.push(
      await createTroubledPhone(
        { org: SOAK_ORG, role, name: `${role}${index}` },
        backend,
        ledger,
        newRandom(),
      ),
    );
  }
  const common = {
    ledger,
    jpeg: await drawSignature(),
    crewIds: members.map(({ userId }) => userId),
  };
  const shifts = members.map((member) => ({ ...common, member, random: newRandom() }));

  const progress = () =>
    console.log(
      `${Math.round(process.uptime())} s: ${ledger.captured.size} submissions, ${ledger.faultCount()} faults`,
    );
  const timer = setInterval(progress, PROGRESS_MS);
  const deadline = Date.now() + options.minutes * 60_000;
  await runStorm(backend, shifts, ledger, { ...options, deadline }).finally(() =>
    clearInterval(timer),
  );
  const wasInTime = Date.now() < deadline;
  const hasSettled = await calmDown(backend, shifts);
  const { findings, stored, rejected, photos, runs } = await runChecks(backend, members, ledger);

  progress();
  for (const [kind, count] of [...ledger.faults].sort()) {
    console.log(`${String(count).padStart(8)}  ${kind}`);
  }
  console.log(
    `${stored} on the server, with ${photos} photos and ${runs} workflow runs. ${rejected} rejected as too old, and kept on their phones.`,
  );
  if (!wasInTime) findings.push(['ran out of time', `${options.minutes} minutes`]);
  if (!hasSettled) findings.push(['queues never emptied', 'after the faults stopped']);
  return [...findings, ...ledger.strayErrors.map((error): Finding => ['unexplained error', error])];
}

async function main() {
  const backend = await startBackend();
  const members: TroubledPhone[] = [];
  const findings = await soak(backend, members).finally(() =>
    Promise.all([...members, backend].map(({ stop }) => stop())),
  );
  for (const [check, found] of groupBy(findings, ([name]) => name)) {
    console.log(`FAILED: ${check} (${found.length}), such as ${found[0]?.[1]}`);
  }
  if (findings.length === 0) {
    console.log('Passed: nothing lost, nothing doubled, and every phone agrees with the server.');
  }
  process.exit(findings.length === 0 ? 0 : 1);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
