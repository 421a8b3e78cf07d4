import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  CanceledError,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { FieldError } from '../../src/services/generated';

export const FAKE_API_URL = 'http://localhost';

export interface FakeRequest<Body = unknown> {
  /** The method and path, such as `GET /classes`. */
  route: string;
  query: URLSearchParams;
  token: string | undefined;
  membershipId: string | undefined;
  body: Body;
}

/** Returned by a handler to answer with something other than a JSON 200. */
export class FakeResponse {
  constructor(
    readonly status: number,
    readonly data: unknown,
    readonly contentType = 'application/json',
  ) {}
}

export function createRefusal(
  status: number,
  code: string,
  fieldErrors?: FieldError[],
): FakeResponse {
  return new FakeResponse(status, { code, message: code, fieldErrors });
}

/** A handler for a server that accepts the connection and never answers. */
export function stallRequest(): Promise<never> {
  return new Promise(() => undefined);
}

type Handler<Response, Body> = (
  request: FakeRequest<Body>,
) => Response | FakeResponse | Promise<Response | FakeResponse>;

function isMatch(routePattern: string, route: string): boolean {
  return new RegExp(`^${routePattern.replaceAll('*', '[^/]+')}$`).test(route);
}

/** An axios adapter that answers from handlers. It holds none of the real server's rules. */
export class FakeServer {
  isReachable = true;
  /** The server's time minus the phone's. */
  clockOffsetMs = 0;
  private readonly requests: FakeRequest[] = [];
  private readonly handlers = new Map<string, Handler<unknown, never>>();

  /** Sets the handler of a pattern such as `GET /classes/*`, where `*` is one path segment. */
  setHandler<Response, Body = unknown>(
    routePattern: string,
    handler: Handler<Response, Body>,
  ): void {
    this.handlers.set(routePattern, handler);
  }

  /** Returns the requests that reached the server and match `routePattern`. */
  listRequests<Body>(routePattern: string): FakeRequest<Body>[] {
    return this.requests.filter(({ route }) =>
      isMatch(routePattern, route),
    ) as FakeRequest<Body>[];
  }

  getTimestamp(): string {
    return new Date(Date.now() + this.clockOffsetMs).toISOString();
  }

  readonly adapter: AxiosAdapter = config =>
    new Promise((resolve, reject) => {
      const failRequest = (error: Error) => {
        releaseRequest();
        reject(error);
      };
      const abortRequest = () => failRequest(new CanceledError());
      const timer = setTimeout(
        () =>
          failRequest(
            new AxiosError('timeout', AxiosError.ECONNABORTED, config),
          ),
        config.timeout,
      );
      function releaseRequest() {
        clearTimeout(timer);
        config.signal?.removeEventListener?.('abort', abortRequest);
      }
      config.signal?.addEventListener?.('abort', abortRequest);
      this.answerRequest(config).finally(releaseRequest).then(resolve, reject);
    });

  private async answerRequest(
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    if (!this.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const url = new URL(config.url ?? '');
    const request: FakeRequest<never> = {
      route: `${config.method?.toUpperCase()} ${url.pathname}`,
      query: url.searchParams,
      token: (config.headers.Authorization as string | undefined)?.replace(
        'Bearer ',
        '',
      ),
      membershipId: config.headers['X-Membership-Id'] as string | undefined,
      body: (typeof config.data === 'string'
        ? JSON.parse(config.data)
        : config.data) as never,
    };
    this.requests.push(request);

    const handler = [...this.handlers].findLast(([routePattern]) =>
      isMatch(routePattern, request.route),
    )?.[1];
    const result = handler
      ? await handler(request)
      : createRefusal(501, 'no_fake_handler');
    const { status, data, contentType } =
      result instanceof FakeResponse ? result : new FakeResponse(200, result);
    const response = {
      status,
      statusText: '',
      data,
      config,
      headers: { 'content-type': contentType },
    };
    if (status >= 400) {
      throw new AxiosError(
        `status ${status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        undefined,
        response,
      );
    }
    return response;
  }
}
