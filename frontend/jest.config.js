const phone = (platform) => {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    rootDir: __dirname,
    testMatch: ['<rootDir>/src/**/__tests__/**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@flyerhq|@shopify/flash-list|standard-navigation))',
    ],
  };
};

const bundler = { displayName: 'bundler', rootDir: __dirname, roots: ['<rootDir>/__tests__'], transform: {} };

module.exports = { projects: [phone('ios'), phone('android'), bundler], testTimeout: 60_000 };
