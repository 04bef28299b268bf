import { z } from 'zod';
import { id } from '../schemas/fields';
import { IDEMPOTENCY_HEADER } from './idempotency';
import { PATH_PARAMETER } from './paths';

const fileName = z.string().regex(/^\w[\w.-]{0,199}$/, 'This is not a valid name');

export function paramsSchema(path: string): z.ZodObject {
  const names = [...path.matchAll(PATH_PARAMETER)].map(([, name = '']) => name);
  return z.object(Object.fromEntries(names.map((name) => [name, /(^|_)id$/.test(name) ? id : fileName])));
}

export const keyHeader = z.object({
  [IDEMPOTENCY_HEADER]: z
    .string()
    .regex(/^[!-~]{1,255}$/, 'Use 1 to 255 visible ASCII characters, such as a UUID')
    .optional()
    .describe('A random value for each action. Sent again within a day, it repeats the first reply'),
});
