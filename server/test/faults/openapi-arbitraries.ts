import fc from 'fast-check';

const MALFORMED_TEXTS = [
  '',
  ' ',
  '\0',
  '%',
  '"',
  "' OR 1=1 --",
  'a* NEAR(',
  '__proto__',
  'constructor',
  '-1',
  '1e999',
  '9'.repeat(30),
  'NaN',
  '0000-00-00',
  '0000-01-01',
  '9999-12-31',
  '1,2,3,4',
  'x'.repeat(5000),
];

const malformedValues = fc.oneof(
  fc.constantFrom(...MALFORMED_TEXTS),
  fc.constantFrom(null, true, -1, 0.5, 2 ** 53 - 1, 1e308, [], {}, [null]),
  fc.string({unit: 'binary'}),
  fc.jsonValue({maxDepth: 2}),
);

/**
 * Requests for one OpenAPI operation. Most values are taken from `validValues`
 * by property name, so that a malformed one gets past the checks of the others.
 */
export function generateRequests(document, path, method, validValues) {
  function generateWellFormed(schema, name) {
    if (schema.$ref) {
      return generateWellFormed(
        document.components.schemas[schema.$ref.split('/').at(-1)],
        name,
      );
    }
    if (schema.anyOf) {
      return fc.oneof(
        ...schema.anyOf.map(option => generateWellFormed(option, name)),
      );
    }
    if (schema.enum) {
      return fc.constantFrom(...schema.enum);
    }
    if (schema.properties) {
      return generateObject(
        Object.entries(schema.properties),
        schema.required ?? [],
      );
    }
    if (schema.items) {
      return fc.array(generateValue(schema.items, name), {maxLength: 2});
    }
    return fc.constant(
      schema.type === 'null'
        ? null
        : (validValues[name] ?? validValues[schema.format ?? schema.type]),
    );
  }

  function generateValue(schema, name) {
    return fc.oneof(
      {arbitrary: generateWellFormed(schema, name), weight: 7},
      {arbitrary: malformedValues, weight: 1},
    );
  }

  function generateObject(entries, requiredKeys) {
    const model = entries.map(([name, schema]) => [
      name,
      generateValue(schema, name),
    ]);
    return fc.record(Object.fromEntries(model), {requiredKeys});
  }

  const {parameters = [], requestBody} = document.paths[path][method];

  function generateParameters(location) {
    const matches = parameters.filter(parameter => parameter.in === location);
    return generateObject(
      matches.map(({name, schema}) => [name, schema]),
      matches.filter(({required}) => required).map(({name}) => name),
    ).map(
      values =>
        new URLSearchParams(
          Object.entries(values).map(([name, value]) => [
            name,
            typeof value === 'string' ? value : JSON.stringify(value),
          ]),
        ),
    );
  }

  const bodySchema = requestBody?.content['application/json']?.schema;
  const bodies = bodySchema ? generateValue(bodySchema) : malformedValues;
  return fc
    .tuple(generateParameters('path'), generateParameters('query'), bodies)
    .map(([params, query, body]) => ({
      method,
      url: `${path.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(params.get(name)))}?${query}`,
      ...(method !== 'get' && {
        headers: {'content-type': 'application/json'},
        body: JSON.stringify(body),
      }),
    }));
}
