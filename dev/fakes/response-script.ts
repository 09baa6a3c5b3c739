import { setTimeout as sleep } from 'node:timers/promises';

export interface RequestFilter {
  /** Matches only requests whose JSON contains this text, so that concurrent tests can share one fake. */
  containing?: string;
  /** The number of matching requests that get the response. Defaults to 1. */
  count?: number;
}

interface DeferredResponse<Request, Response> {
  received: Promise<Request>;
  /** Without an argument, the fake gives its default response. */
  respond(response?: Response): void;
}

type Responder<Request, Response> = (request: Request) => Response | undefined | Promise<Response | undefined>;

export interface ResponseScript<Request, Response> {
  enqueueResponse(response: Response, filter?: RequestFilter): void;
  /** Holds the next matching request open until `respond` is called. */
  deferNextResponse(filter?: Pick<RequestFilter, 'containing'>): DeferredResponse<Request, Response>;
  /** `responder` handles each request that no queued response matches. Undefined selects the default response. */
  setResponder(responder: Responder<Request, Response> | undefined): void;
  clearResponses(): void;
}

export function createResponseScript<Request, Response extends { delayMs?: number }>(): {
  script: ResponseScript<Request, Response>;
  takeResponse(request: Request): Promise<Response | undefined>;
} {
  let queue: (Required<RequestFilter> & { responder: Responder<Request, Response> })[] = [];
  let fallbackResponder: Responder<Request, Response> | undefined;

  function enqueueResponder(responder: Responder<Request, Response>, filter?: RequestFilter): void {
    queue.push({ responder, containing: filter?.containing ?? '', count: filter?.count ?? 1 });
  }

  return {
    script: {
      enqueueResponse: (response, filter) => enqueueResponder(() => response, filter),
      deferNextResponse(filter) {
        let respond: (response?: Response) => void;
        const response = new Promise<Response | undefined>((resolve) => (respond = resolve));
        const received = new Promise<Request>((resolve) => {
          enqueueResponder((request) => {
            resolve(request);
            return response;
          }, filter);
        });
        return { received, respond: (value) => respond(value) };
      },
      setResponder(responder) {
        fallbackResponder = responder;
      },
      clearResponses() {
        queue = [];
        fallbackResponder = undefined;
      },
    },
    async takeResponse(request) {
      const entry = queue.find(({ containing }) => JSON.stringify(request).includes(containing));
      if (entry && --entry.count === 0) queue.splice(queue.indexOf(entry), 1);
      const response = await (entry?.responder ?? fallbackResponder)?.(request);
      if (response?.delayMs) await sleep(response.delayMs);
      return response;
    },
  };
}
