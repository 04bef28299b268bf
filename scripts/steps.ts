import { spawn } from 'node:child_process';
import { once } from 'node:events';

export interface Step {
  name: string;
  command: string;
  /** How many it keeps busy. */
  cores: number;
  env?: Record<string, string | undefined>;
  after?: Step;
  /** A program that it needs, when that was not found. */
  missing?: string;
}

export interface Result {
  outcome: 'passed' | 'failed' | 'skipped';
  note: string;
}

/** Its output is printed in one piece at the end, so that steps do not interleave. */
async function run({ name, command, env, missing }: Step): Promise<Result> {
  // A missing program is said plainly on a developer's machine, and is a failure in CI.
  if (missing)
    return { outcome: process.env.CI === 'true' ? 'failed' : 'skipped', note: `${missing} was not found` };
  console.log(`Started: ${name}`);
  const started = Date.now();
  const child = spawn(command, {
    shell: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { ...process.env, ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  const [exitCode] = await once(child, 'close');
  const outcome = exitCode === 0 ? 'passed' : 'failed';
  const note = `${Math.round((Date.now() - started) / 1000)} s`;
  console.log(`\n── ${name}: ${outcome} in ${note}\n${output}`);
  return { outcome, note };
}

/** Starts each step, earlier ones first, as soon as it is ready and enough of the `cores` are free. */
export async function runSideBySide(steps: Step[], cores: number): Promise<Map<Step, Result>> {
  const results = new Map<Step, Result>();
  const running = new Map<Step, Promise<void>>();
  let free = cores;

  async function start(step: Step): Promise<void> {
    free -= step.cores;
    const blocked = step.after && results.get(step.after)?.outcome !== 'passed';
    const notRun: Result = { outcome: 'skipped', note: `${step.after?.name} failed` };
    results.set(step, await (blocked ? notRun : run(step)));
    free += step.cores;
    running.delete(step);
  }

  while (results.size < steps.length) {
    const next = steps.find(
      (step) => !results.has(step) && !running.has(step) && (!step.after || results.has(step.after)),
    );
    // A narrower step must not slip past, or the long ones would be left to the end.
    if (next && next.cores <= free) running.set(next, start(next));
    else await Promise.race(running.values());
  }
  return results;
}
