import { AxiosError } from 'axios';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import {
  findOperation,
  getSuccessStatus,
  validateResponse,
} from './validateResponse';

const ROUTES_DIRECTORY = path.join(__dirname, 'api');

class HttpError extends Error {
  constructor(status, body) {
    super(body.message);
    this.status = status;
    this.body = body;
  }
}

/** Ends a route handler with an error response. */
export const abort = (status, code, message, details) => {
  throw new HttpError(status, { code, message, details });
};

export const createPage = (items, nextCursor = null) => ({ items, nextCursor });

const toPattern = rule =>
  new RegExp(`^${rule.replace(/<(\w+)>/g, '(?<$1>[^/]+)')}$`);
const cloneJson = value =>
  value === undefined ? value : JSON.parse(JSON.stringify(value));

/**
 * Creates an in-memory API as an axios adapter. Each module in ./api default-exports `api => void`
 * and registers routes such as `api.get('/alerts/<alertId>', ({params, query, body, headers}) => result)`.
 * A later registration overrides an earlier one. Routes keep their data in `api.state`.
 */
export const createFakeApi = () => {
  const routes = [];
  const api = {
    state: {},
    requests: [],
    contractErrors: [],
    isReachable: true,
    clockOffsetMs: 0,
  };

  for (const method of ['get', 'post', 'put', 'patch', 'delete']) {
    api[method] = (rule, handler) =>
      routes.unshift({ method, rule, pattern: toPattern(rule), handler });
  }

  api.findRequests = (method, requestPath) =>
    api.requests.filter(
      request =>
        request.method === method.toLowerCase() && request.path === requestPath,
    );

  const handleRequest = async request => {
    const route = routes.find(
      ({ method, pattern }) =>
        method === request.method && pattern.test(request.path),
    );
    const operation = route && findOperation(route.method, route.rule);
    if (!operation) {
      throw new Error(
        `${request.method} ${request.path} is missing from ${route ? 'openapi.json' : 'the fake API'}.`,
      );
    }
    const params = { ...route.pattern.exec(request.path).groups };
    const data = cloneJson(await route.handler({ ...request, params }));
    validateResponse(operation, data);
    return { status: getSuccessStatus(operation), data };
  };

  api.adapter = async config => {
    if (!api.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const request = {
      method: config.method,
      path: config.url,
      query: cloneJson(config.params ?? {}),
      headers: config.headers,
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    api.requests.push(request);
    try {
      return { ...(await handleRequest(request)), headers: {}, config };
    } catch (error) {
      if (error instanceof HttpError) {
        const date = new Date(Date.now() + api.clockOffsetMs).toUTCString();
        throw new AxiosError(
          error.message,
          AxiosError.ERR_BAD_REQUEST,
          config,
          null,
          { status: error.status, data: error.body, headers: { date }, config },
        );
      }
      if (error instanceof AxiosError) {
        throw AxiosError.from(error, error.code, config);
      }
      // The app would show this as an ordinary failure, so the test fails on it afterwards.
      api.contractErrors.push(error.message);
      throw error;
    }
  };

  readdirSync(ROUTES_DIRECTORY).forEach(fileName =>
    require(path.join(ROUTES_DIRECTORY, fileName)).default?.(api),
  );
  return api;
};
