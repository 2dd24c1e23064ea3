import path from 'node:path';

/** Holds one plain-SQL dump of sample data for each release, named after its version. */
export const DUMP_DIRECTORY = path.join(import.meta.dirname, 'dumps');

/** The APP_SECRET of every dump, so that a later release can prove that it still decrypts them. */
export const DUMP_APP_SECRET = 'the-secret-of-the-sample-release-dumps';
