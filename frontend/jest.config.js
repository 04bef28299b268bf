const fs = require('node:fs');
const path = require('node:path');

/** Android runs every test. A test of code that branches on the platform imports `Platform`, and runs on iOS too. */
const branchingTests = fs
  .readdirSync(path.join(__dirname, 'src'), { recursive: true })
  .filter((file) => /\.test\.tsx?$/.test(file))
  .filter((file) =>
    /import \{[^}]*\bPlatform\b/.test(fs.readFileSync(path.join(__dirname, 'src', file), 'utf8')),
  )
  .map((file) => `<rootDir>/src/${file}`);

const phone = (platform, testMatch) => {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    rootDir: __dirname,
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@flyerhq|@shopify/flash-list|standard-navigation))',
    ],
  };
};

const bundler = { displayName: 'bundler', rootDir: __dirname, roots: ['<rootDir>/__tests__'], transform: {} };

module.exports = {
  projects: [
    phone('android', ['<rootDir>/src/**/__tests__/**/*.test.ts?(x)']),
    phone('ios', branchingTests),
    bundler,
  ],
  testTimeout: 60_000,
};
