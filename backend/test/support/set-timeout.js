// Generous, so that only a hang fails a test on a loaded machine.
jest.setTimeout(120_000);
