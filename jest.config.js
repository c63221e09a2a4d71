const expoPreset = require('jest-expo/jest-preset');

const { compilerOptions } = require('./tsconfig.json');

// In UTC, no test could tell the local day from the UTC day or cross a daylight saving change.
process.env.TZ = 'Europe/Berlin';

const moduleNameMapper = Object.fromEntries(
    Object.entries(compilerOptions.paths).map(([alias, [target]]) => [
        `^${alias.replace('*', '(.*)')}$`,
        target.replace('./', '<rootDir>/').replace('*', '$1'),
    ]),
);

function createPhoneProject(platform) {
    return {
        moduleNameMapper,
        preset: `jest-expo/${platform}`,
        testMatch: ['<rootDir>/**/*.test.tsx'],
        setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhoneMocks.js'],
        // supercluster and kdbush are ES modules.
        transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
            pattern.replace('(?!(', '(?!(supercluster|kdbush|'),
        ),
    };
}

module.exports = {
    maxWorkers: 2,
    testTimeout: 60_000,
    projects: [
        createPhoneProject('ios'),
        createPhoneProject('android'),
        {
            moduleNameMapper,
            displayName: 'unit',
            testMatch: ['<rootDir>/**/*.test.ts'],
            testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/integration/'],
        },
        {
            moduleNameMapper,
            displayName: 'integration',
            testMatch: ['<rootDir>/test/integration/**/*.test.ts'],
            setupFilesAfterEnv: ['<rootDir>/test/support/disposeAfterEach.ts'],
            globalSetup: '<rootDir>/test/support/startIntegrationServer.ts',
            globalTeardown: '<rootDir>/test/support/stopIntegrationServer.ts',
        },
    ],
};
