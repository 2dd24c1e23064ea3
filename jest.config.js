import { availableParallelism } from 'node:os';

export default {
  // Jest's default leaves one of two cores idle, and these tests often wait on PostgreSQL.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    '<rootDir>/{backend,dev,domain,mobile}/jest.config.js',
    '<rootDir>/mobile/jest.android.config.js',
  ],
};
