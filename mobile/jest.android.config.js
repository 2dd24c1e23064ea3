const { createJestConfig } = require('./test/support/createJestConfig');

module.exports = createJestConfig('android', ['<rootDir>/test/platform/*.test.js']);
