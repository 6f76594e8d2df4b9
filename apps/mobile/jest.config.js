// Workers inherit this. A zone with daylight saving time exposes code that assumes 24-hour days.
process.env.TZ = 'Europe/Berlin';

const platformProjects = ['ios', 'android'].map((platform) => ({
  preset: `jest-expo/${platform}`,
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testPathIgnorePatterns: ['/node_modules/', '/dist/', '<rootDir>/plugins/'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Jest cannot load the ES modules that lucide exports to React Native.
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
}));

const prebuildProject = { displayName: 'Prebuild', roots: ['<rootDir>/plugins'] };

module.exports = {
  // The first test of a cold run transforms the whole app.
  testTimeout: 240_000,
  projects: [...platformProjects, prebuildProject],
};
