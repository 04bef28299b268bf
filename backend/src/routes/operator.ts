import { Router } from 'express';
import type { Context } from '../context';
import type { Loop } from '../jobs/loop';
import { requireSecret } from '../middleware/access';
import { checkHealth, renderMetrics } from '../workflows/health';

export function operatorRouter(ctx: Context, loops: Loop[]): Router {
  return Router()
    .get('/health', async (_request, response) => {
      await checkHealth(ctx, loops);
      response.set('Cache-Control', 'no-store').json({ success: true, data: { status: 'ok' } });
    })
    .get('/metrics', async (request, response) => {
      requireSecret(request, ctx.settings.METRICS_TOKEN);
      response.type(ctx.metrics.registry.contentType).send(await renderMetrics(ctx));
    });
}
