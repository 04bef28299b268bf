#!/usr/bin/env node
import fs from 'node:fs';
import path from 'node:path';
import { program } from 'commander';
import dotenv from 'dotenv';
import { PACKAGE_ROOT } from './config/folders';

dotenv.config({ quiet: true });

const { version } = JSON.parse(fs.readFileSync(path.join(PACKAGE_ROOT, 'package.json'), 'utf8')) as {
  version: string;
};

// Each command is loaded on demand, so that `serve` never loads the demo.
program
  .name('real-estate-lead')
  .version(version)
  .description('A lead marketplace for property agents. Settings come from the environment or .env.');
program
  .command('demo')
  .description('run the demo on sample data, in ./demo-data; needs no settings')
  .action(async () => (await import('./commands/demo')).demo(process.env));
program
  .command('serve')
  .description('run the real service; needs TOKEN_SECRET, DATA_KEY, SMS_URL and PUBLIC_URL')
  .action(async () => (await import('./commands/serve')).serve(process.env));
program
  .command('backup')
  .description('write the database and the files to one encrypted archive; stop an embedded service first')
  .argument('<archive>', 'the file to create')
  .action(async (archive: string) => (await import('./commands/archive')).backup(process.env, archive));
program
  .command('restore')
  .description('load an archive into an empty database, embedded or PostgreSQL')
  .argument('<archive>', 'a file that backup wrote')
  .action(async (archive: string) => (await import('./commands/archive')).restore(process.env, archive));
program
  .command('admin')
  .description('make a phone an admin of the console; stop an embedded service first')
  .argument('<phone>', "a mobile number that is not an agent's")
  .action(async (phone: string) => (await import('./commands/admin')).admin(process.env, phone));
program
  .command('sms-templates')
  .description('print each SMS as it must be registered with Indian operators (DLT); needs PUBLIC_URL')
  .action(async () => (await import('./commands/templates')).templates(process.env));

program.addHelpText(
  'afterAll',
  `\nEvery setting is explained in ${path.join(PACKAGE_ROOT, 'docs/deployment.md')}`,
);

try {
  await program.parseAsync();
} catch (error) {
  console.error((await import('./commands/explain')).explain(error));
  process.exit(1);
}
