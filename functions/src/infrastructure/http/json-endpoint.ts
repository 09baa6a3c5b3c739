import { OperationError } from '@tafaddal/domain';
import { HttpsError, type Request } from 'firebase-functions/v2/https';
import type { HttpEndpoint } from '../feature';
import { toCallableError } from '../operations/run-operation';

/** An endpoint that reports a thrown `OperationError` with the callable protocol's status and JSON body. */
export function defineJsonEndpoint({ handle, ...endpoint }: HttpEndpoint): HttpEndpoint {
  return {
    ...endpoint,
    async handle(dependencies, request, response) {
      response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
      try {
        await handle(dependencies, request, response);
      } catch (cause) {
        const error = toCallableError(cause);
        if (!(error instanceof HttpsError)) throw error;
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
