import { CHANNEL_CAPABILITIES, hasProvider, OperationError, type ParsedOperationInput } from '@tafaddal/domain';
import type { ChannelCredentials } from '@server/infrastructure/channels/channel-adapter';
import { defineProcedure } from '@server/infrastructure/operations/define-operation';
import { logTemplateError, syncTemplates } from './notice-templates';
import { saveChannel } from './save-channel';
import { throwOperationError } from './throw-operation-error';

type ChannelInput = ParsedOperationInput<'connectChannel'>;

function requireField(input: ChannelInput, field: Exclude<keyof ChannelInput, 'expectedRevision'>): string {
  const value = input[field];
  if (!value) throw new OperationError('invalid_input', `${field} is required for kind=${input.kind}`);
  return value;
}

function requireCredentials(input: ChannelInput): ChannelCredentials {
  const hasBusinessAccount = CHANNEL_CAPABILITIES[input.kind].credentials.includes('businessAccountId');
  return {
    externalId: requireField(input, 'externalId'),
    accountId: requireField(input, hasBusinessAccount ? 'businessAccountId' : 'externalId'),
    accessToken: requireField(input, 'accessToken'),
    appSecret: requireField(input, 'appSecret'),
  };
}

export const connectChannel = defineProcedure(
  'connectChannel',
  async ({ input, project, channelAdapters, runMutation }) => {
    if (!hasProvider(input.kind)) {
      return runMutation((context) => saveChannel(context, { ...input, credentials: null, accountName: null }));
    }
    const credentials = requireCredentials(input);
    const adapter = channelAdapters[input.kind];
    const { accountName } = await adapter.connect(credentials).catch(throwOperationError);
    const health = await adapter.readHealth?.(credentials).catch(throwOperationError);
    const setup = await runMutation((context) => saveChannel(context, { ...input, credentials, accountName, health }));
    await syncTemplates({ adapter, credentials }, project.type).catch(logTemplateError);
    return setup;
  },
);
