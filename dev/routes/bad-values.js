const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const WRONG_TYPES = [
  ...[undefined, null, true, false, 0, 'text', [], {}, [null], [[]], [{}], ['a', 'a']],
  ...[{ toString: 1 }, { constructor: 1 }, { constructor: null }, { length: 1e9 }, { not: '' }],
  [{ toString: 1, constructor: 'a' }],
];

const BAD_STRINGS = [
  ...['', ' ', '\0', 'ab\0cd', '\ud800', 'abcdef\udc00', '\r\nBcc: a', '\u202e\u200b', '\uffff'],
  ...[
    "'",
    '"',
    '\\',
    '%',
    '_',
    '%s',
    '$1',
    '$&',
    '(',
    '<b>',
    '<%= 1 %>',
    '=1+1',
    'İß',
    '-1',
    'NaN',
  ],
  ...['__proto__', 'constructor', 'toString', '9'.repeat(30), 'a'.repeat(5000), '📦'.repeat(700)],
];

const BAD_NUMBERS = [
  ...[-1, 0, 0.5, 0.001, 1e-7, 1e-60, 5e-324, 2 ** 15, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e21],
  ...[-1e308, 1e308, '1e999', '0x10', '1,5'],
];

const BAD_VALUES_BY_FORMAT = {
  date: ['2027-02-30', '2027-13-01', '0000-00-00', '1000-01-01', '2999-12-31', '+275760-09-13'],
  email: ['a@', 'a@b', '"a b"@example.com', 'a,b@example.com', '<a>@example.com', 'é@example.com'],
  uuid: [NIL_UUID, 'ffffffff-ffff-ffff-ffff-ffffffffffff', `{${NIL_UUID}}`, `${NIL_UUID}\n`],
  binary: ['', 'text', '<svg/>', '\xff\xd8\xff\xe0', '\0\0\0\x18ftypheic\0\0\0\0mif1heic'].map(
    (bytes) => new Blob([Buffer.from(bytes, 'latin1')]),
  ),
};

/** For strings whose structure the schema does not describe. */
const BAD_VALUES_BY_NAME = {
  bbox: ['0,0,0,0', '-180,-90,180,90', '179,-1,-179,1', '1,2,3', '1,90,2,90', '1e-320,0,1e-319,1'],
  cursor: [`0_${NIL_UUID}`, `9999999999999_${NIL_UUID}`, `1e999_${NIL_UUID}`, `0.5_${NIL_UUID}`],
  phone: ['+', '+0', '911', '+442079460000', '+1312555014', '３１２５５５０１４２'],
  q: [NIL_UUID, '99999999999 Main St', '00000', ', ,', '1', '#', 'a:* & !'],
};

export const BAD_PATH_SEGMENTS = ['%', '%00', '%ED%A0%80', '..%2F..', 'constructor', NIL_UUID];
export const BAD_QUERY_STRINGS = ['%', 'a[b]=1', '__proto__=1', 'constructor=1', 'q=%ED%A0%80'];

export const BAD_BODIES = [
  ...['', '{', 'null', '1', '"a"', '[]', '{}', '{"a":1e999}', '{"\\u0000":1}'],
  ...['{"__proto__":{"a":1}}', '{"constructor":null}', '{"constructor":{"prototype":1}}'],
  `{"a":${'['.repeat(20_000)}${']'.repeat(20_000)}}`,
  `{"a":"${'a'.repeat(70_000)}"}`,
];

export const BAD_HEADERS = [
  { Authorization: 'Bearer a.b.c' },
  { 'Content-Encoding': 'gzip' },
  { 'Content-Encoding': 'unknown' },
  { 'Content-Type': 'application/json; charset=utf-7' },
  { 'Content-Type': 'multipart/form-data' },
  { 'Content-Type': 'multipart/form-data; boundary=a' },
  { 'Content-Type': 'text/plain' },
  { Cookie: '%=%; =' },
  { 'Idempotency-Key': 'é'.repeat(5000) },
  { 'If-Match': '"a"' },
  { Range: 'bytes=999999999-' },
];

/** Lists groups of values that are invalid for the field, or valid but extreme. */
export function listBadValueGroups({ name, schema }, recordIds) {
  const isNumeric = ['integer', 'number'].includes(schema.type);
  const itemGroups = schema.items ? listBadValueGroups({ schema: schema.items }, recordIds) : [];
  return [
    WRONG_TYPES,
    isNumeric ? BAD_NUMBERS : BAD_STRINGS,
    listBoundaryValues(schema),
    BAD_VALUES_BY_FORMAT[schema.format],
    BAD_VALUES_BY_NAME[name],
    schema.format === 'uuid' && recordIds,
    ...itemGroups.map((items) => items.map((item) => [item])),
  ].filter((group) => group?.length > 0);
}

function listBoundaryValues({ minimum, maximum, maxLength, enum: choices = [] }) {
  const numbers = [minimum, maximum]
    .filter(Number.isFinite)
    .flatMap((limit) => [limit, limit - 1, limit + 1, limit - 1e-9, limit + 1e-9]);
  const strings = maxLength ? ['a', '📦', 'ﷺ', '%'].map((text) => text.repeat(maxLength)) : [];
  return [...choices, ...numbers, ...strings];
}
