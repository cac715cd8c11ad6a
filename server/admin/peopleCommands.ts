import { parseOrRefuse } from '@waypost/domain/refusals';
import type { Command } from 'commander';
import { createPasswordLink } from '../auth/passwords';
import { issueApiToken, revokeTokens } from '../auth/sessions';
import { importPeople } from '../people/importPeople';
import { changeUser, inviteUser, newUserSchema, userChangesSchema } from '../people/people';
import { getUser, listUsers } from '../people/queries';
import { openOrg, orgCommand, readTypedFile, type Terminal } from './terminal';

const ROLES = 'worker, manager or admin';

function personCommand(parent: Command, name: string, description: string): Command {
  return orgCommand(parent, name, description).argument('<email>', "the person's email", (typed) =>
    typed.trim().toLowerCase(),
  );
}

export function addPeopleCommands(program: Command, terminal: Terminal): void {
  const print = (line: string) => void terminal.output.write(`${line}\n`);

  async function openPerson(orgId: string, email: string) {
    const context = await openOrg(terminal, orgId);
    return { context, person: await getUser(context.db, { orgId, email }) };
  }

  async function change(orgId: string, email: string, changes: object) {
    const { context, person } = await openPerson(orgId, email);
    const { role, disabled } = await changeUser(
      context.db,
      person,
      parseOrRefuse(userChangesSchema, changes),
    );
    print(`${email}: ${role}, ${disabled ? 'disabled' : 'enabled'}`);
  }

  const user = program
    .command('user')
    .description('list, invite, import, disable and enable people');

  orgCommand(user, 'list', 'list the people').action(async (orgId: string) => {
    const people = await listUsers((await openOrg(terminal, orgId)).db, orgId);
    const width = Math.max(...people.map(({ email }) => email.length));
    for (const { email, role, displayName, disabled } of people) {
      print(
        `${email.padEnd(width)}  ${role.padEnd(7)}  ${displayName}${disabled ? ' (disabled)' : ''}`,
      );
    }
  });

  personCommand(user, 'add', 'add a person, and print a one-time link for setting a password')
    .requiredOption('--name <name>', 'the name that colleagues see')
    .requiredOption('--role <role>', ROLES)
    .action(async (orgId: string, email: string, options: object) => {
      const person = parseOrRefuse(newUserSchema, { email, ...options });
      const { passwordLink } = await inviteUser(await openOrg(terminal, orgId), orgId, person);
      print(`Added ${email}. This link sets their password, once, within 7 days:\n${passwordLink}`);
    });

  orgCommand(user, 'import', 'add or update people from a CSV: all of them or none')
    .argument('<file>', 'a CSV with the columns email, name and role')
    .action(async (orgId: string, file: string) => {
      const { added, updated, unchanged } = await importPeople(
        await openOrg(terminal, orgId),
        orgId,
        await readTypedFile(file),
      );
      for (const invitation of added) print(`${invitation.user.email}  ${invitation.passwordLink}`);
      print(`${added.length} added, ${updated} updated, ${unchanged} unchanged.`);
    });

  personCommand(
    user,
    'disable',
    "end a person's access at once; their phone keeps unsent work",
  ).action((orgId: string, email: string) => change(orgId, email, { disabled: true }));

  personCommand(user, 'enable', 'let a disabled person sign in again').action(
    (orgId: string, email: string) => change(orgId, email, { disabled: false }),
  );

  personCommand(user, 'role', "change a person's role")
    .argument('<role>', ROLES)
    .action((orgId: string, email: string, role: string) => change(orgId, email, { role }));

  personCommand(user, 'link', 'print a new one-time link for setting a password').action(
    async (orgId: string, email: string) => {
      const { context, person } = await openPerson(orgId, email);
      print(await createPasswordLink(context, person.id));
    },
  );

  const token = program.command('token').description('add and revoke API tokens');

  personCommand(token, 'add', "print an API token with this person's rights").action(
    async (orgId: string, email: string) => {
      const { context, person } = await openPerson(orgId, email);
      if (person.disabled) throw new Error(`${email} is disabled. Enable them first.`);
      print(await issueApiToken(context.db, person.id));
    },
  );

  personCommand(token, 'revoke', "end all of a person's API tokens and sessions").action(
    async (orgId: string, email: string) => {
      const { context, person } = await openPerson(orgId, email);
      await revokeTokens(context.db, person.id);
      print(`Revoked every token and session of ${email}.`);
    },
  );
}
