import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import openApi from '../../server/openapi.json';

const ajv = addFormats(new Ajv({ strict: false, validateSchema: false }));
const validatorsByKey = new Map();

const toPathShape = path => path.replace(/[<{][^>}]+[>}]/g, '*');

/** Returns the OpenAPI operation of a Flask-style `rule`, or undefined. */
export const findOperation = (method, rule) => {
  const path = Object.keys(openApi.paths).find(
    candidate => toPathShape(candidate) === toPathShape(rule),
  );
  return openApi.paths[path]?.[method];
};

export const getSuccessStatus = operation =>
  Number(
    Object.keys(operation.responses).find(status => status.startsWith('2')),
  );

/** Throws unless `body` matches the success response of `operation`. */
export const validateResponse = (operation, body) => {
  const schema =
    operation.responses[getSuccessStatus(operation)].content?.[
      'application/json'
    ]?.schema;
  if (!schema) {
    return;
  }
  if (!validatorsByKey.has(operation.operationId)) {
    validatorsByKey.set(
      operation.operationId,
      ajv.compile({ ...schema, components: openApi.components }),
    );
  }
  const validate = validatorsByKey.get(operation.operationId);
  if (!validate(body)) {
    throw new Error(
      `The response of ${operation.operationId} does not match openapi.json: ${JSON.stringify(validate.errors)}`,
    );
  }
};
