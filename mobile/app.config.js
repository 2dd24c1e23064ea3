const { createAppConfig } = require('./createAppConfig');

module.exports = createAppConfig('./assets');
