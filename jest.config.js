export default {
  projects: [
    '<rootDir>/{backend,dev,domain,mobile}/jest.config.js',
    '<rootDir>/mobile/jest.android.config.js',
  ],
};
