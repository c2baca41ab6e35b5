import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { parse } from 'yaml';

const document = parse(readFileSync('openapi/openapi.yaml', 'utf8'));

export const operations = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({ ...operation, method, path })),
);

const invalidValues = fc.constantFrom(
  ...[null, true, [], {}, [[]], { length: 1 }, Array(2_001).fill(0)],
  ...[-1, 0, 1.5, 2 ** 31, 1e308, 5e-324],
  ...['', ' ', 'a\u0000b', 'half \ud83d', 'x'.repeat(2_049), '\ufdfa'.repeat(60)],
  ...[`'"; --`, '%_\\', 'a & (b | !', '<b>', '../..', '__proto__', 'one\r\ntwo'],
  ...['0000-01-01', '2027-02-30', '9999-12-31T23:59:59-23:59'],
);

/** Generates values that match `schema`. `getSamples` offers strings by property name. */
function buildValidValue(schema, name, getSamples) {
  const buildChild = (child, childName = name) => buildValidValue(child, childName, getSamples);
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (schema.$ref) return buildChild(document.components.schemas[schema.$ref.split('/').at(-1)]);
  if (alternatives) return fc.oneof(...alternatives.map((child) => buildChild(child)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if ('const' in schema) return fc.constant(schema.const);

  switch ([schema.type].flat()[0]) {
    case 'object': {
      const properties = Object.entries(schema.properties).map(([key, child]) => {
        const value = buildChild(child, key);
        const omitted = { arbitrary: fc.constant(undefined), weight: 3 };
        return [key, schema.required?.includes(key) ? value : fc.oneof(omitted, value)];
      });
      return fc.record(Object.fromEntries(properties), { noNullPrototype: true });
    }
    case 'array':
      return fc.array(buildChild(schema.items), { minLength: schema.minItems, maxLength: 2 });
    case 'integer':
    case 'number':
      return fc.constantFrom(1, schema.minimum ?? 0, schema.maximum ?? 2);
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return getSamples(name, schema.format);
  }
}

function listPaths(value, path = []) {
  const children = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [path, ...children.flatMap(([key, child]) => listPaths(child, [...path, key]))];
}

/** Replaces one parameter, one field of the body, or the whole body. */
function corruptInput(input, [pathIndex, invalidValue]) {
  const corrupted = structuredClone(input);
  const paths = listPaths(corrupted).filter((path) => path.length > 1 || path[0] === 'body');
  const path = paths[pathIndex % paths.length];
  if (path)
    path.slice(0, -1).reduce((parent, key) => parent[key], corrupted)[path.at(-1)] = invalidValue;
  return corrupted;
}

/** Generates inputs for `operation`: half match its schemas, and half have one invalid value. */
export function buildInputArbitrary(operation, getSamples) {
  function buildParameters(location) {
    const parameters = (operation.parameters ?? []).filter((entry) => entry.in === location);
    const properties = Object.fromEntries(parameters.map(({ name, schema }) => [name, schema]));
    const required = parameters.filter((entry) => entry.required).map(({ name }) => name);
    return buildValidValue({ type: 'object', properties, required }, location, (name, format) =>
      getSamples(name, format, location),
    );
  }

  const bodySchema = operation.requestBody?.content['application/json']?.schema;
  const validInput = fc.record({
    params: buildParameters('path'),
    query: buildParameters('query'),
    ...(bodySchema && { body: buildValidValue(bodySchema, 'body', getSamples) }),
  });
  const corruption = fc.option(fc.tuple(fc.nat(), invalidValues), { freq: 2 });
  return fc
    .tuple(validInput, corruption)
    .map(([input, change]) => (change ? corruptInput(input, change) : input));
}
