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
  .command('serve')
  .description('run the real service; needs TOKEN_SECRET, DATA_KEY, SMS_URL and PUBLIC_URL')
  .action(async () => (await import('./commands/serve')).serve(process.env));

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof StartRefused ? error.message : error);
  process.exit(1);
}
