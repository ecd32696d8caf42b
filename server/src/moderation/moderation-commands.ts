import {text} from 'node:stream/consumers';
import promptForPassword from '@inquirer/password';
import type {Command} from 'commander';
import {runWithDatabase} from '../database/run-with-database.js';
import {OperatorError} from '../operator-error.js';
import {
  createModerator,
  disableModerator,
  resetPassword,
} from './access/moderator-repository.js';

/** Never from an argument, which the shell's history and the process list would show. */
async function readPassword(): Promise<string> {
  if (!process.stdin.isTTY) {
    const [firstLine] = (await text(process.stdin)).split(/\r?\n/);
    return firstLine;
  }
  const password = await promptForPassword({message: 'Password:'});
  if (password !== (await promptForPassword({message: 'Password again:'}))) {
    throw new OperatorError('The two passwords differ');
  }
  return password;
}

export function addModerationCommands(program: Command): void {
  program
    .command('create-moderator')
    .description(
      'create a back office login, or enable a disabled one; the password comes from a prompt or standard input',
    )
    .argument('<email>')
    .action(async (email: string) => {
      const password = await readPassword();
      await runWithDatabase(database =>
        createModerator(database, email, password),
      );
      console.log(`Created moderator ${email}`);
    });

  program
    .command('reset-password')
    .description("set a moderator's password and end their sessions")
    .argument('<email>')
    .action(async (email: string) => {
      const password = await readPassword();
      await runWithDatabase(database =>
        resetPassword(database, email, password),
      );
      console.log(`Reset the password of moderator ${email}`);
    });

  program
    .command('disable-moderator')
    .description("refuse a moderator's logins and end their sessions")
    .argument('<email>')
    .action(async (email: string) => {
      await runWithDatabase(database => disableModerator(database, email));
      console.log(`Disabled moderator ${email}`);
    });
}
