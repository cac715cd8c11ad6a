import { limits } from '@waypost/domain/limits';
import { parseOrRefuse } from '@waypost/domain/refusals';
import type { Command } from 'commander';
import { isUtf8 } from 'node:buffer';
import { createWriteStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { publishApp, withdrawApp, type Published } from '../apps/publish';
import { exportCsv } from '../exports/csv';
import { dayRangeQuery } from '../http/routes';
import { printLabels } from '../labels/printLabels';
import { submissionsOf, withinDays } from '../submissions/queries';
import { openOrg, orgCommand, readTypedFile, typedPath, type Terminal } from './terminal';

async function readDefinition(path: string): Promise<unknown> {
  const file = await readTypedFile(path);
  if (file.length > limits.appDefinitionBytes) {
    throw new Error(
      `An app definition may be ${limits.appDefinitionBytes / 1024 / 1024} MB at most`,
    );
  }
  if (!isUtf8(file)) throw new Error(`${path} is not UTF-8. Save it as UTF-8.`);
  try {
    return JSON.parse(new TextDecoder().decode(file));
  } catch (error) {
    throw new Error(`${path} is not valid JSON. ${String(error)}`);
  }
}

function describePublished({ id, version, forms, stranded }: Published): string {
  const lines = [
    `Published ${id}, version ${version}.`,
    ...forms.map((form) => `  ${form.id}: version ${form.version}`),
  ];
  if (stranded.length > 0) {
    lines.push(
      'These phones last synced on a version that is now refused. Their work will come back to them to resubmit:',
    );
  }
  for (const { displayName, email, formId, formVersion, lastContactAt } of stranded) {
    lines.push(
      `  ${displayName} <${email}>: ${formId} version ${formVersion}, last synced ${lastContactAt}`,
    );
  }
  return `${lines.join('\n')}\n`;
}

export function addAppCommands(program: Command, terminal: Terminal): void {
  const { output } = terminal;
  const app = program.command('app').description('publish and withdraw apps');

  orgCommand(app, 'publish', 'publish an app definition, or name each of its mistakes')
    .argument('<file>', 'the definition, as JSON')
    .action(async (orgId: string, file: string) => {
      const { db } = await openOrg(terminal, orgId);
      output.write(describePublished(await publishApp(db, orgId, await readDefinition(file))));
    });

  orgCommand(app, 'withdraw', 'take an app off the phones; work already captured is still accepted')
    .argument('<app>', "the app's id")
    .action(async (orgId: string, id: string) => {
      await withdrawApp((await openOrg(terminal, orgId)).db, orgId, id);
      output.write(`Withdrew ${id}. Publish it again to bring it back.\n`);
    });

  const form = program
    .command('form')
    .description("export a form's submissions, or print its QR labels");

  orgCommand(form, 'export', "write a form's submissions to a CSV file")
    .argument('<form>', "the form's id")
    .requiredOption('--out <file>', 'the CSV to write')
    .option('--from <day>', 'the first day, as YYYY-MM-DD')
    .option('--to <day>', 'the last day, as YYYY-MM-DD')
    .action(async (orgId: string, formId: string, options: { out: string }) => {
      const context = await openOrg(terminal, orgId);
      const submissions = withinDays(
        submissionsOf(context.db, orgId),
        parseOrRefuse(dayRangeQuery, options),
      );
      await pipeline(
        await exportCsv(context, orgId, formId, submissions),
        createWriteStream(typedPath(options.out)),
      );
      output.write(`Wrote ${options.out}.\n`);
    });

  orgCommand(form, 'labels', 'print a PDF sheet of QR labels that open the form')
    .argument('<form>', "the form's id")
    .argument('<file>', 'a CSV with a row for each label, and a column for each answer to fill in')
    .requiredOption('--out <file>', 'the PDF to write')
    .action(async (orgId: string, formId: string, file: string, { out }: { out: string }) => {
      const pdf = await printLabels(
        await openOrg(terminal, orgId),
        orgId,
        formId,
        await readTypedFile(file),
      );
      await writeFile(typedPath(out), pdf);
      output.write(`Wrote ${out}.\n`);
    });
}
