const { createProjectConfig } = require('./test/jest/projectConfig');

module.exports = {
  // With an empty cache, a file's first test waits for Babel to transform React Native.
  testTimeout: 180_000,
  projects: [
    {
      ...createProjectConfig('ios'),
      testMatch: ['**/*.test.ts?(x)', '!**/*.android.test.ts?(x)'],
    },
    {
      ...createProjectConfig('android'),
      testMatch: ['**/*.{phone,android}.test.ts?(x)'],
    },
  ],
};
