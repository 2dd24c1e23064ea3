import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { parse } from 'csv-parse';
import { UsageError } from '../../cli/run-command.js';
import { REQUIRED_FIELD_NAMES } from './parse-address.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_NUMBER = 20;

/**
 * Streams an OpenAddresses CSV or line-delimited GeoJSON file. Yields `{ lineNumber, fields }`
 * with lowercase field names, or `{ lineNumber, cause }` for a line that cannot be parsed.
 */
export async function* readAddressRecords(filePath) {
  for await (const { line, lineNumber } of readLines(filePath)) {
    if (line.startsWith('{')) return yield* readGeoJsonRecords(filePath);
    const delimiter = DELIMITERS.find((candidate) => isHeader(line.split(candidate)));
    if (delimiter) return yield* readCsvRecords(filePath, delimiter, lineNumber);
    if (lineNumber >= MAX_HEADER_LINE_NUMBER) break;
  }
  throw new UsageError(
    `${filePath} has no header with the columns LON, LAT, NUMBER and STREET. Expected OpenAddresses CSV or line-delimited GeoJSON, uncompressed and in UTF-8.`,
  );
}

async function* readLines(filePath) {
  const file = await open(filePath);
  try {
    let lineNumber = 0;
    for await (const line of file.readLines()) {
      lineNumber += 1;
      if (line.trim()) yield { line: line.trim(), lineNumber };
    }
  } finally {
    await file.close();
  }
}

function normalizeColumnName(cell) {
  return cell.replaceAll('"', '').trim().toLowerCase();
}

function isHeader(cells) {
  return REQUIRED_FIELD_NAMES.every((name) =>
    cells.some((cell) => normalizeColumnName(cell) === name),
  );
}

async function* readCsvRecords(filePath, delimiter, headerLineNumber) {
  const parser = parse({
    delimiter,
    bom: true,
    from_line: headerLineNumber,
    info: true,
    max_record_size: 10_000,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
  });
  let columnNames;
  for await (const { record, info } of createReadStream(filePath).compose(parser)) {
    const lineNumber = info.lines;
    if (record.every((cell) => !cell.trim())) continue;
    if (!columnNames) {
      columnNames = record.map(normalizeColumnName);
    } else if (record.slice(columnNames.length).some((cell) => cell.trim())) {
      yield { lineNumber, cause: `expected ${columnNames.length} columns, found ${record.length}` };
    } else {
      yield {
        lineNumber,
        fields: Object.fromEntries(columnNames.map((name, index) => [name, record[index]])),
      };
    }
  }
}

async function* readGeoJsonRecords(filePath) {
  for await (const { line, lineNumber } of readLines(filePath)) {
    yield { lineNumber, ...parseFeature(line) };
  }
}

function parseFeature(line) {
  let feature;
  try {
    feature = JSON.parse(line);
  } catch {
    return { cause: 'invalid JSON; expected one GeoJSON feature per line' };
  }
  if (feature?.geometry?.type !== 'Point' || !Array.isArray(feature.geometry.coordinates)) {
    return { cause: 'expected a GeoJSON feature with a Point geometry' };
  }
  const [lon, lat] = feature.geometry.coordinates;
  return { fields: { ...feature.properties, lon, lat } };
}
