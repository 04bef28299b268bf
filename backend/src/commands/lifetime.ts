import type { Service } from '../server';

const PARENT_ID = process.ppid;

export function stopOnSignal(service: Service): void {
  let stopping: Promise<void> | undefined;
  const stop = (): void => void (stopping ??= service.stop().then(() => process.exit(0)));
  for (const name of ['SIGINT', 'SIGTERM']) process.on(name, stop);
  // npx passes a signal only to its shell, which dies and leaves this process behind.
  if (process.env.npm_command === 'exec')
    setInterval(() => process.ppid === PARENT_ID || stop(), 200).unref();
}
