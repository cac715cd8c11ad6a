import { spawnSync } from 'node:child_process';

test('a short soak loses and doubles nothing', () => {
  const short = ['--phones', '8', '--submissions', '4000', '--faults', '400', '--minutes', '8'];
  const { stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'dev/soak/main.ts', ...short],
    { encoding: 'utf8' },
  );
  expect(stdout + stderr).toContain('Passed: nothing lost, nothing doubled');
}, 600_000);
