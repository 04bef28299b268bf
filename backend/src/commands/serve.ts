import { type Environment, readSettings } from '../config/settings';
import { kannelGateway } from '../gateways/sms';
import { type Service, startService } from '../server';
import { missingTextIds } from '../services/accounts';

export async function serve(environment: Environment): Promise<void> {
  const settings = readSettings(environment, ['SMS_URL', 'PUBLIC_URL']);
  const service = await startService({ settings, gateways: { sms: kannelGateway(settings) } });
  stopOnSignal(service);
  // Without the code's id, nobody can sign in to read this in the console.
  const missing = missingTextIds(settings);
  if (missing.entity || missing.kinds.length)
    service.ctx.log.warn('Indian operators block texts without SMS_ENTITY_ID and SMS_TEMPLATE_IDS', {
      missing,
    });
  service.ctx.log.info('ready', { url: service.url });
}

const PARENT_ID = process.ppid;

export function stopOnSignal(service: Service): void {
  let stopping: Promise<void> | undefined;
  const stop = (): void => void (stopping ??= service.stop().then(() => process.exit(0)));
  for (const name of ['SIGINT', 'SIGTERM']) process.on(name, stop);
  // npx passes a signal only to its shell, which dies and leaves this process behind.
  if (process.env.npm_command === 'exec')
    setInterval(() => process.ppid === PARENT_ID || stop(), 200).unref();
}
