import type {
  OperationError,
  OperationInput,
  OperationName,
  OperationOutput,
  ProjectOperationName,
} from '@tafaddal/domain';
import {
  useMutation,
  useQuery,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useFirebase } from '../dependencies';
import { getProjectKey } from '../firestore/query-definition';
import { useOptionalProject } from '../session/session.hook';
import { callOperation } from './operation-client';

/** An operation's input without the `projectId` that the hooks add. */
export type OperationVariables<Name extends OperationName> = Name extends ProjectOperationName
  ? Omit<OperationInput<Name>, 'projectId'>
  : OperationInput<Name>;

// The operation table would load zod, so its type checks this list instead.
const ACCOUNT_OPERATIONS: Record<Exclude<OperationName, ProjectOperationName>, true> = {
  acceptInvitation: true,
  cancelAccountDeletion: true,
  createProject: true,
  declineInvitation: true,
  deleteAccount: true,
  deletePushSubscription: true,
  getAiDisclosure: true,
  getPushPublicKey: true,
  listInvitations: true,
  registerDevice: true,
  requestCode: true,
  savePushSubscription: true,
  sendTestNotification: true,
  signOutEverywhere: true,
  verifyCode: true,
};

function useOperationProjectId(name: OperationName): string | undefined {
  const project = useOptionalProject();
  return name in ACCOUNT_OPERATIONS ? undefined : project?.id;
}

function useOperationCall<Name extends OperationName>(
  name: Name,
): (variables: OperationVariables<Name>) => Promise<OperationOutput<Name>> {
  const firebase = useFirebase();
  const projectId = useOperationProjectId(name);
  return (variables) => callOperation(firebase, name, { projectId, ...variables } as OperationInput<Name>);
}

export function useOperation<Name extends OperationName>(
  name: Name,
  options?: UseMutationOptions<OperationOutput<Name>, OperationError, OperationVariables<Name>>,
): UseMutationResult<OperationOutput<Name>, OperationError, OperationVariables<Name>> {
  return useMutation({ ...options, mutationFn: useOperationCall(name) });
}

/** Reads through an operation. The result stays in memory unless `options.meta.isPersisted` is set. */
export function useOperationQuery<Name extends OperationName>(
  name: Name,
  variables: OperationVariables<Name>,
  options?: Omit<UseQueryOptions<OperationOutput<Name>, OperationError>, 'queryKey' | 'queryFn'>,
): UseQueryResult<OperationOutput<Name>, OperationError> {
  const call = useOperationCall(name);
  const projectId = useOperationProjectId(name);
  return useQuery({
    ...options,
    queryKey: [...(projectId ? getProjectKey(projectId) : []), name, variables],
    queryFn: () => call(variables),
  });
}
