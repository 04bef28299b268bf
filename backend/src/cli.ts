#!/usr/bin/env node
import { program } from 'commander';
import dotenv from 'dotenv';
import { StartRefused } from './config/settings';

dotenv.config({ quiet: true });

// Each command is loaded on demand, so that `serve` never loads the demo.
program
  .name('real-estate-lead')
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
  .description('write the database and the files to one archive; stop an embedded service first')
  .argument('<archive>', 'the .tar.gz file to create')
  .action(async (archive: string) => (await import('./commands/archive')).backup(process.env, archive));
program
  .command('restore')
  .description('load an archive into an empty database, embedded or PostgreSQL')
  .argument('<archive>', 'a file that backup wrote')
  .action(async (archive: string) => (await import('./commands/archive')).restore(process.env, archive));

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof StartRefused ? error.message : error);
  process.exit(1);
}
