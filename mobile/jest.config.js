const { createJestConfig } = require('./test/support/createJestConfig');

module.exports = createJestConfig('ios', ['<rootDir>/test/**/*.test.js']);
