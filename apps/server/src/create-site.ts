import { createInterface } from 'node:readline/promises';
import { text } from 'node:stream/consumers';
import { parseArgs } from 'node:util';

import { siteInputSchema } from '@gaugewalk/domain/console/settings';
import { passwordResetSchema, userProfileSchema } from '@gaugewalk/domain/console/users';
import { z } from 'zod';

import { parseInput, runCommand, UsageError } from './command';
import { createDatabase, runTransaction } from './database/database';
import { openDatabase } from './database/open-database';
import { createSite } from './features/sites/queries';
import { createUser } from './features/users/queries';
import { databaseSettingsSchema } from './settings';

const USAGE = `Usage: npm run create-site -- --name <site name> --time-zone <IANA name> --email <email> [--display-name <name>]
The supervisor's password is read from standard input.`;

const argumentsSchema = z.object({
  name: siteInputSchema.shape.name,
  'time-zone': siteInputSchema.shape.time_zone,
  email: userProfileSchema.shape.email,
  'display-name': userProfileSchema.shape.display_name.default('Supervisor'),
});

function readArguments(): z.infer<typeof argumentsSchema> {
  const option = { type: 'string' } as const;
  try {
    const { values } = parseArgs({
      options: { name: option, 'time-zone': option, email: option, 'display-name': option },
    });
    return parseInput(argumentsSchema, values);
  } catch (error) {
    throw new UsageError(`${(error as Error).message}\n\n${USAGE}`);
  }
}

/** Without an output stream, readline does not echo what is typed. */
async function promptWithoutEcho(prompt: string): Promise<string> {
  const terminal = createInterface({ input: process.stdin, terminal: true });
  terminal.on('SIGINT', () => process.exit(1));
  process.stderr.write(prompt);
  const answer = await terminal.question('');
  terminal.close();
  process.stderr.write('\n');
  return answer;
}

async function readPassword(): Promise<string> {
  if (!process.stdin.isTTY) return (await text(process.stdin)).replace(/\r?\n$/, '');

  const password = await promptWithoutEcho('Supervisor’s password: ');
  if (password !== (await promptWithoutEcho('Repeat the password: '))) {
    throw new UsageError('The two passwords differ.');
  }
  return password;
}

await runCommand(async () => {
  const input = readArguments();
  const { DATABASE_URL } = parseInput(databaseSettingsSchema, process.env);
  const pool = await openDatabase(DATABASE_URL);
  const { password } = parseInput(passwordResetSchema, { password: await readPassword() });

  await runTransaction(createDatabase(pool), async (transaction) => {
    const site = await createSite(transaction, { name: input.name, time_zone: input['time-zone'] });
    await createUser(
      transaction,
      { id: null, site_id: site.id },
      { email: input.email, display_name: input['display-name'], role: 'supervisor', password },
    );
  });
  await pool.end();
  console.log(`Created ${input.name}. Sign in at /console/ as ${input.email}.`);
});
