import * as z from 'zod';
import type { ProjectAccess } from '../team/permissions';
import { idSchema } from './fields';

export type Access = 'public' | 'user' | ProjectAccess;

type InputShape<A extends Access, Shape extends z.ZodRawShape> = A extends 'public' | 'user'
  ? Shape
  : Shape & { projectId: typeof idSchema };

export interface OperationDefinition<A extends Access, Input extends z.ZodType, Output> {
  access: A;
  input: Input;
  /** Type-level only; never set at run time. */
  output?: Output;
  /** Declares the output type, which is `void` otherwise. */
  withOutput<NextOutput>(): OperationDefinition<A, Input, NextOutput>;
}

/** Declares an operation. Unless `access` is `public` or `user`, the input also has `projectId`. */
export function defineOperation<const A extends Access, Shape extends z.ZodRawShape>(
  access: A,
  shape: Shape,
): OperationDefinition<A, z.ZodObject<InputShape<A, Shape>>, void> {
  const inputShape = access === 'public' || access === 'user' ? shape : { ...shape, projectId: idSchema };
  const definition: OperationDefinition<A, z.ZodObject<InputShape<A, Shape>>, never> = {
    access,
    input: z.object(inputShape) as unknown as z.ZodObject<InputShape<A, Shape>>,
    withOutput: () => definition,
  };
  return definition;
}
