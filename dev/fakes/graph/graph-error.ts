import type { ErrorRequestHandler } from 'express';
import * as z from 'zod';

export interface GraphErrorCode {
  code: number;
  subcode?: number;
}

export const INVALID_PARAMETER = { code: 100 };

export class GraphError extends Error {
  constructor(
    readonly errorCode: GraphErrorCode,
    message: string,
    readonly status = 400,
  ) {
    super(message);
  }
}

export const sendGraphError: ErrorRequestHandler = (cause, _request, response, next) => {
  const error = cause instanceof z.ZodError ? new GraphError(INVALID_PARAMETER, z.prettifyError(cause)) : cause;
  if (!(error instanceof GraphError)) return next(error);
  const { code, subcode } = error.errorCode;
  response
    .status(error.status)
    .json({ error: { message: error.message, type: 'OAuthException', code, error_subcode: subcode } });
};
