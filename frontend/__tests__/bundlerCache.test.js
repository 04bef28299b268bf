const { execSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const ROOT = path.resolve(__dirname, '../..');
const scratch = fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), 'rel-test-')));
afterAll(() => fs.rmSync(scratch, { recursive: true }));

// Writes in a file's place as 'use dom' does, and a library's data as the icons do, without their minute of bundling.
const BABEL_CONFIG = `module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [({ types }) => ({ visitor: { Identifier(name, { filename }) {
    const value = { PLACE: filename, LIBRARY: require('../package-lock.json').version }[name.node.name];
    if (typeof value === 'string') name.replaceWith(types.stringLiteral(value));
  } } })],
};`;

/** Bundles a one-line app with the real Metro settings. Every call shares one cache, as on one machine. */
function bundle({ checkout, address, library }) {
  const app = path.join(scratch, checkout, 'frontend');
  if (fs.mkdirSync(app, { recursive: true }))
    fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(app, 'node_modules'));
  const files = {
    '../package-lock.json': JSON.stringify({ version: library }),
    'package.json': '{ "name": "app" }',
    'babel.config.js': BABEL_CONFIG,
    'metro.config.js': fs.readFileSync(path.join(ROOT, 'frontend/metro.config.js')),
    'index.js': 'report(PLACE, process.env.EXPO_PUBLIC_SERVER_URL, LIBRARY);',
  };
  for (const [name, text] of Object.entries(files)) fs.writeFileSync(path.join(app, name), text);
  execSync(
    'npx expo export:embed --entry-file index.js --bundle-output out.js --platform android --dev false --minify false --max-workers 1',
    {
      cwd: app,
      env: {
        ...process.env,
        NODE_ENV: 'production',
        TMPDIR: scratch,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_SERVER_URL: address,
      },
    },
  );
  const [, reported] = /report\((.*)\)/.exec(fs.readFileSync(path.join(app, 'out.js'), 'utf8'));
  return JSON.parse(`[${reported}]`);
}

test('a bundle takes no address, library or path from an earlier build', () => {
  const builds = [
    { checkout: 'first', address: 'https://staging.example.com', library: '1.0.0' },
    { checkout: 'first', address: 'https://leads.example.com', library: '1.0.0' },
    { checkout: 'first', address: 'https://leads.example.com', library: '2.0.0' },
    { checkout: 'second', address: 'https://leads.example.com', library: '2.0.0' },
  ];
  expect(builds.map(bundle)).toEqual(
    builds.map(({ checkout, address, library }) => [
      path.join(scratch, checkout, 'frontend/index.js'),
      address,
      library,
    ]),
  );
}, 180_000);
