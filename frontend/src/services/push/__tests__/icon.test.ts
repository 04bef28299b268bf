import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import config from '../../../../app.config';

const COLOUR_TYPE_AT = 25;
const RGBA = 6;

test('notifications have an icon with an alpha channel, the only part that Android draws', () => {
  const [, { icon }] = config.plugins.find(([name]) => name === 'expo-notifications');
  expect(readFileSync(resolve(__dirname, '../../../..', icon))[COLOUR_TYPE_AT]).toBe(RGBA);
});
