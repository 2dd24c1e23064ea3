/** Preloaded with `--require`: reports and refuses every connection, in worker threads too. */
const { writeSync } = require('node:fs');
const { Socket } = require('node:net');

const STDERR_DESCRIPTOR = 2;

Socket.prototype.connect = function refuseConnection() {
  // Written as well as thrown, because a library may catch the error.
  writeSync(STDERR_DESCRIPTOR, 'Blocked connection\n');
  throw new Error('Socket.connect is blocked by block-network.cjs');
};
