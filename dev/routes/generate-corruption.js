import {
  BAD_BODIES,
  BAD_HEADERS,
  BAD_PATH_SEGMENTS,
  BAD_QUERY_STRINGS,
  listBadValueGroups,
} from './bad-values.js';

/**
 * Returns a bad replacement for one part of `example`. The valid rest takes it past validation.
 * `context` holds the OpenAPI `schemas`, real `recordIds` and a seeded faker, `random`.
 */
export function generateCorruption(route, example, context) {
  const { recordIds, random } = context;
  const pick = random.helpers.arrayElement;
  const replaceField = (part, name, value) => ({ [part]: { ...example[part], [name]: value } });

  const corruptions = [
    () => ({ headers: { ...example.headers, ...pick(BAD_HEADERS) } }),
    () => ({ rawQuery: pick(BAD_QUERY_STRINGS) }),
  ];
  if (route.method !== 'GET') corruptions.push(() => ({ rawBody: pick(BAD_BODIES) }));
  for (const name of Object.keys(example.params)) {
    corruptions.push(() =>
      replaceField('params', name, pick(pick([BAD_PATH_SEGMENTS, recordIds]))),
    );
  }
  for (const field of listFields(route, context.schemas)) {
    corruptions.push(() => replaceField(field.part, field.name, pickBadValue(field)));
  }
  return pick(corruptions)();

  function pickBadValue({ part, name, schema }) {
    const validItem = example[part]?.[name]?.[0];
    if (schema.items?.$ref && validItem && random.datatype.boolean()) {
      const itemField = pick(listProperties(schema.items, context.schemas));
      return [{ ...validItem, [itemField.name]: pickBadValue(itemField) }];
    }
    return pick(pick(listBadValueGroups({ name, schema }, recordIds)));
  }
}

/** Lists the query and body fields of `route` as `{ part, name, schema }`. */
export function listFields({ parameters, requestBody }, schemas) {
  const queryFields = parameters
    .filter((parameter) => parameter.in === 'query')
    .map(({ name, schema }) => ({ part: 'query', name, schema }));
  const bodyFields = Object.entries(requestBody?.content ?? {}).flatMap(([type, { schema }]) => {
    const part = type === 'application/json' ? 'body' : 'form';
    return listProperties(schema, schemas).map((field) => ({ ...field, part }));
  });
  return [...queryFields, ...bodyFields];
}

function listProperties({ $ref }, schemas) {
  const { properties } = schemas[$ref.split('/').at(-1)];
  return Object.entries(properties).map(([name, schema]) => ({ name, schema }));
}
