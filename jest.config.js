const node = (name) => ({
  displayName: name,
  roots: [`<rootDir>/${name}/src`],
  testMatch: ['**/__tests__/**/*.test.ts'],
  extensionsToTreatAsEsm: ['.ts'],
  transform: {
    '\\.ts$': ['babel-jest', { presets: ['@babel/preset-typescript'], babelrc: false, configFile: false }],
  },
});

export default {
  projects: [node('domain'), node('backend')],
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
};
