import { ERROR_CODES, OperationError } from '@tafaddal/domain';
import { HttpsError, type Request } from 'firebase-functions/v2/https';
import type { HttpEndpoint } from '../feature';

/** An endpoint that reports a thrown `OperationError` with the callable protocol's status and JSON body. */
export function defineJsonEndpoint({ handle, ...endpoint }: HttpEndpoint): HttpEndpoint {
  return {
    ...endpoint,
    async handle(dependencies, request, response) {
      response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
      try {
        await handle(dependencies, request, response);
      } catch (cause) {
        if (!(cause instanceof OperationError)) throw cause;
        const error = new HttpsError(ERROR_CODES[cause.reason], cause.message, { reason: cause.reason });
        response.status(error.httpErrorCode.status).json({ error });
      }
    },
  };
}

export function requireBearerToken(request: Request): string {
  const token = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  if (!token) throw new OperationError('unauthenticated', 'Authorization header must hold a Bearer token');
  return token;
}
