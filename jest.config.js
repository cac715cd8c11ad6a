const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULES_ONLY = 'p-limit|yocto-queue|image-dimensions|unpdf';
const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/$1',
  // Exported only to `import`, which Jest does not resolve.
  '^unpdf/pdfjs$': '<rootDir>/node_modules/unpdf/dist/pdfjs.mjs',
};

module.exports = {
  testTimeout: 90_000,
  // Each worker holds a pool of PostgreSQL connections.
  maxWorkers: 3,
  globalSetup: '<rootDir>/__tests__/support/globalSetup.ts',
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/__tests__/{domain,services,server,promise}/**/*.test.ts'],
      moduleNameMapper,
      transform: { '\\.[cm]?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES_ONLY})`],
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/__tests__/{screens,device}/**/*.test.{ts,tsx}'],
      moduleNameMapper,
      setupFiles: ['<rootDir>/__tests__/support/nativeMocks.js'],
      transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${ES_MODULES_ONLY}|`),
      ),
    },
  ],
};
