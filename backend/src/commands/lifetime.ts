import type { Service } from '../server';

export function stopOnSignal(service: Service): void {
  let stopping: Promise<void> | undefined;
  for (const name of ['SIGINT', 'SIGTERM']) {
    process.on(name, () => {
      stopping ??= service.stop().then(() => process.exit(0));
    });
  }
}
