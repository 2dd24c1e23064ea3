/**
 * Entry point of the child process that read-document.js starts:
 * `node reader-process.js <documentType> <today>`. It reads an image from stdin and writes the
 * document's fields, or null, to stdout as JSON.
 */
import { buffer } from 'node:stream/consumers';
import { readLicense } from './read-license.js';
import { readPassport } from './read-passport.js';

const READERS = { license: readLicense, passport: readPassport };

const [documentType, today] = process.argv.slice(2);
const fields = await READERS[documentType](await buffer(process.stdin), today);
process.stdout.write(JSON.stringify(fields));
