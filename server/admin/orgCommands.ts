import { parseOrRefuse } from '@waypost/domain/refusals';
import type { Command } from 'commander';
import { addOrg, changeOrg, newOrgSchema, orgChangesSchema } from '../orgs/orgs';
import { orgCommand, readTypedFile, type Terminal } from './terminal';

interface OrgOptions {
  color?: string;
  logo?: string;
}

function withOrgOptions(command: Command): Command {
  return command
    .option('--color <hex>', 'the brand colour, such as "#0A5CE0"')
    .option('--logo <file>', 'a PNG, JPEG or SVG logo')
    .option(
      '--history-days <days>',
      "how many days of the crew's work phones hold, 90 at most",
      Number,
    );
}

async function orgFields({ color, logo, ...others }: OrgOptions) {
  return {
    ...others,
    brandColor: color,
    logo: logo && (await readTypedFile(logo)).toString('base64'),
  };
}

export function addOrgCommands(program: Command, { open, output }: Terminal): void {
  const org = program
    .command('org')
    .description('add an organization, or change its branding and history window');

  withOrgOptions(orgCommand(org, 'add', 'add an organization'))
    .requiredOption('--name <name>', 'its full name')
    .option('--time-zone <zone>', 'the zone of its days and schedules, such as Europe/Paris', 'UTC')
    .action(async (id: string, options: OrgOptions) => {
      const fields = parseOrRefuse(newOrgSchema, { id, ...(await orgFields(options)) });
      const added = await addOrg((await open()).db, fields);
      output.write(`Added ${added.name}. People sign in to "${added.id}".\n`);
    });

  withOrgOptions(orgCommand(org, 'set', "change an organization's branding or history window"))
    .option('--name <name>', 'its full name')
    .action(async (id: string, options: OrgOptions) => {
      const changes = parseOrRefuse(orgChangesSchema, await orgFields(options));
      const { name, brandColor, historyDays } = await changeOrg((await open()).db, id, changes);
      output.write(`${name}: colour ${brandColor}, ${historyDays} days of history.\n`);
    });
}
