import { Command } from 'commander';
import { addAppCommands } from './appCommands';
import { addOrgCommands } from './orgCommands';
import { addPeopleCommands } from './peopleCommands';
import type { Terminal } from './terminal';

export function adminProgram(terminal: Terminal): Command {
  const program = new Command('npm run admin --')
    .description(
      "Manage Waypost's organizations, people and apps. It reads the same settings as the server.",
    )
    .showHelpAfterError();
  addOrgCommands(program, terminal);
  addPeopleCommands(program, terminal);
  addAppCommands(program, terminal);
  return program;
}
