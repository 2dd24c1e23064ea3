import { SettingsError } from '../settings/settings.js';

/** An operator's mistake, reported without a stack trace. */
export class UsageError extends Error {}

/** Runs a command-line entry point and exits with status 1 if it fails. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    const isOperatorError = error instanceof SettingsError || error instanceof UsageError;
    console.error(isOperatorError ? error.message : error);
    process.exit(1);
  }
}
