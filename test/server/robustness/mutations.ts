import fc from 'fast-check';
import { z } from 'zod';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const WRONG_TYPES = [undefined, null, true, 7, '', 'text', [], [null], {}, { toString: 1 }];
const NUMBERS = [0, -1, 0.0005, 1e-320, 2 ** 31, 2 ** 53, 1e308, -1e308];
// prettier-ignore
const TEXTS = [
  ' ', 'a\u0000b', '\ud800', '%_\\', "');--", '<b>=1+1</b>\r\nBcc: x', '😀', 'ß'.repeat(20), '‮אב', '__proto__',
  '0', '-1', '0.001', '1e999', 'NaN', '9'.repeat(12), '9'.repeat(40),
];
const TEXTS_BY_FORMAT = {
  uuid: [UNKNOWN_ID, '00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-4FFF-BFFF-FFFFFFFFFFFF'],
  date: ['0000-01-01', '2000-01-01', '2027-02-29', '2099-12-31', '9999-12-31'],
  // prettier-ignore
  'date-time': [
    '0000-01-01T00:00:00Z', '2000-01-01T00:00:00+14:00', '2099-12-31T23:59:59-14:59', '9999-12-31T23:59:59Z',
    '2027-01-11T08:00:00+23:59', '2027-01-11T08:00:00.123456789012Z', '2027-01-11T08:00Z',
  ],
};
/** A cursor is an id followed by a sort value. */
const CURSORS = [...TEXTS, ...TEXTS_BY_FORMAT.date, ...TEXTS_BY_FORMAT['date-time']].map((value) =>
  Buffer.from(UNKNOWN_ID + value).toString('base64url'),
);

/** Lists each field of a JSON schema, optional and nested ones too. An array is represented by its first item. */
function listFields(schema, path) {
  const children = schema.items ? { 0: schema.items } : (schema.properties ?? {});
  return [
    { path, schema },
    ...(schema.anyOf ?? schema.allOf ?? []).flatMap((option) => listFields(option, path)),
    ...Object.entries(children).flatMap(([name, child]) => listFields(child, [...path, name])),
  ];
}

/** Values at and just past each limit of `schema`. Those at a limit pass validation and reach the service. */
function listLimitValues({ minimum, maximum, maxLength, maxItems, enum: options = [] }, currentValue) {
  const values = [...options];
  if (minimum !== undefined) values.push(minimum, minimum - 1);
  if (maximum !== undefined) values.push(maximum, maximum + 1);
  if (maxLength) values.push('W'.repeat(maxLength), '字'.repeat(maxLength), 'W'.repeat(maxLength + 1));
  if (maxItems) values.push(...[maxItems, maxItems + 1].map((count) => Array(count).fill(currentValue?.[0])));
  return values;
}

function createValueArbitrary({ path, schema }, request) {
  const currentValue = path.reduce((parent, name) => parent?.[name], request);
  const valuesByType = { string: TEXTS_BY_FORMAT[schema.format] ?? TEXTS, number: NUMBERS, integer: NUMBERS };
  const groups = [
    WRONG_TYPES,
    listLimitValues(schema, currentValue),
    path.at(-1) === 'cursor' ? CURSORS : (valuesByType[schema.type] ?? []),
  ].filter((values) => values.length > 0);
  return fc.oneof(
    ...groups.map((values) => ({
      arbitrary: fc.constantFrom(...values),
      weight: values === WRONG_TYPES ? 1 : 3,
    })),
  );
}

const BODY_MUTATIONS = fc
  .oneof(
    fc.constantFrom('', '{"a":', '{"__proto__":{}}', '['.repeat(100_000)).map((text) => Buffer.from(text)),
    fc.uint8Array().map((bytes) => Buffer.from(bytes)),
  )
  .map((value) => ({ path: ['body'], value }));
const CONTENT_TYPE_MUTATIONS = fc
  .constantFrom('text/plain', 'image/png', 'multipart/form-data', 'application/json; charset=x', ';')
  .map((value) => ({ path: ['contentType'], value }));

/** Returns one arbitrary of `{ path, value }` for each field of the route's schemas, and for its body as a whole. */
export function createMutationArbitraries({ method, schema = {} }, request) {
  const parts = { params: schema.params, query: schema.querystring, body: schema.body };
  const fields = Object.entries(parts)
    .filter(([, partSchema]) => partSchema)
    .flatMap(([name, partSchema]) =>
      listFields(z.toJSONSchema(partSchema, { io: 'input', unrepresentable: 'any' }), [name]),
    )
    .filter(({ path }) => path.length > 1 || path[0] === 'body');

  return [
    ...fields.map((field) =>
      createValueArbitrary(field, request).map((value) => ({ path: field.path, value })),
    ),
    ...(method === 'GET' ? [] : [BODY_MUTATIONS]),
    ...(request.body === undefined ? [] : [CONTENT_TYPE_MUTATIONS]),
  ];
}

/** Returns a copy of `target` with `value` at `path`. */
export function applyMutation(target, { path: [name, ...remainingPath], value }) {
  if (name === undefined) return value;
  const copy = name === '0' ? [...(target ?? [])] : { ...target };
  copy[name] = applyMutation(copy[name], { path: remainingPath, value });
  return copy;
}

/** A URL holds only well-formed text. */
export function convertUrlValues(request) {
  const convertValues = (values = {}) =>
    Object.fromEntries(
      Object.entries(values).map(([name, value]) => [
        name,
        typeof value === 'string' ? value.toWellFormed() : `${JSON.stringify(value)}`,
      ]),
    );
  return { ...request, params: convertValues(request.params), query: convertValues(request.query) };
}
