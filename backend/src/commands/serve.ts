import { type Environment, readSettings } from '../config/settings';
import { kannelGateway } from '../gateways/sms';
import { startService } from '../server';
import { stopOnSignal } from './lifetime';

export async function serve(environment: Environment): Promise<void> {
  const settings = readSettings(environment, ['SMS_URL', 'PUBLIC_URL']);
  const service = await startService({ settings, gateways: { sms: kannelGateway(settings.SMS_URL) } });
  stopOnSignal(service);
  service.ctx.log.info('ready', { url: service.url });
}
