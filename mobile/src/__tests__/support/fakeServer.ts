import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { apiClient } from '../../api/client';
import type { Schemas } from '../../api/types';
import { DEFAULT_RESPONSES } from './defaultResponses';

/** A method and a path, in which `:name` matches one segment: `GET /messages/:id`. */
type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export interface FakeRequest {
  method: string;
  path: string;
  query: Record<string, unknown>;
  body: unknown;
  headers: InternalAxiosRequestConfig['headers'];
}

/** Returns the response body, an `ErrorReply`, or a promise of either. */
type Handler = (request: FakeRequest) => unknown;

/** Without `code`, the reply is a proxy's error page and not the API's error envelope. */
export class ErrorReply {
  constructor(
    readonly status: number,
    readonly code?: Schemas['ErrorCode'],
  ) {}
}

function matchesRoute(request: FakeRequest, route: string): boolean {
  const pattern = new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`);
  return pattern.test(`${request.method} ${request.path}`);
}

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  return {
    method: String(config.method).toUpperCase(),
    path: String(config.url),
    query: config.params ?? {},
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    headers: config.headers,
  };
}

function encodeBody(body: unknown, config: InternalAxiosRequestConfig): unknown {
  if (body instanceof ArrayBuffer) {
    return body;
  }
  const json = JSON.stringify(body) ?? '';
  return config.responseType === 'arraybuffer'
    ? Uint8Array.from(json, (character) => character.charCodeAt(0)).buffer
    : json;
}

function buildResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  body: unknown,
): AxiosResponse {
  const headers = body === undefined ? {} : { 'content-type': 'application/json' };
  return { config, status, statusText: '', headers, data: encodeBody(body, config) };
}

function buildError(config: InternalAxiosRequestConfig, { status, code }: ErrorReply): AxiosError {
  const body = code && { error: { code, message: code, request_id: 'request-id', details: [] } };
  const response = buildResponse(config, status, body);
  return new AxiosError(`status=${status}`, AxiosError.ERR_BAD_RESPONSE, config, {}, response);
}

/** Answers the API client in process. The latest declaration that matches a request wins. */
class FakeServer {
  isReachable = true;
  private handlers: { route: string; handler: Handler }[] = [];
  private requests: FakeRequest[] = [];

  respond(route: Route, body?: unknown) {
    this.handle(route, () => body);
  }

  fail(route: Route, status: number, code?: Schemas['ErrorCode']) {
    this.respond(route, new ErrorReply(status, code));
  }

  handle(route: Route, handler: Handler) {
    this.handlers.unshift({ route, handler });
  }

  getRequests(route: Route): FakeRequest[] {
    return this.requests.filter((request) => matchesRoute(request, route));
  }

  getBodies(route: Route): unknown[] {
    return this.getRequests(route).map((request) => request.body);
  }

  reset() {
    this.isReachable = true;
    this.requests = [];
    this.handlers = Object.entries(DEFAULT_RESPONSES).map(([route, body]) => ({
      route,
      handler: () => body,
    }));
  }

  async receiveRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    if (!this.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {});
    }
    const request = parseRequest(config);
    this.requests.push(request);
    const match = this.handlers.find(({ route }) => matchesRoute(request, route));
    const reply = match ? await match.handler(request) : new ErrorReply(404, 'not_found');
    if (reply instanceof ErrorReply) {
      throw buildError(config, reply);
    }
    return buildResponse(config, reply === undefined ? 204 : 200, reply);
  }
}

export const server = new FakeServer();

apiClient.defaults.adapter = (config) => server.receiveRequest(config);
beforeEach(() => server.reset());
