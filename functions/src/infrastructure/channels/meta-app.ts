import { META_CHANNEL_KINDS, type MetaAccountOption, type MetaChannelKind } from '@tafaddal/domain';
import pMap from 'p-map';
import * as z from 'zod';
import type { Settings } from '../settings';
import type { ChannelCredentials } from './channel-adapter';
import { createGraphClient, type GraphClient } from './graph/graph-client';
import { listEdge } from './graph/list-edge';
import { createListSchema, externalIdSchema, labelSchema } from './graph/webhook-fields';

const REQUEST_CONCURRENCY = 4;

export interface GrantedAccount extends MetaAccountOption, Pick<ChannelCredentials, 'accountId' | 'accessToken'> {}

/** What a person shared in Meta's dialog. */
export interface MetaGrant {
  /** Identifies the person in Meta's deauthorization and data-deletion callbacks. */
  metaUserId: string;
  accounts: GrantedAccount[];
}

interface Token extends Pick<ChannelCredentials, 'accessToken' | 'appSecret'> {
  businessAccountIds: string[];
}

const tokenDescriptionSchema = z.object({
  user_id: externalIdSchema,
  granular_scopes: createListSchema(
    z.object({ scope: z.literal('whatsapp_business_management'), target_ids: createListSchema(externalIdSchema) }),
  ),
});

const numberSchema = z.object({ id: externalIdSchema, verified_name: labelSchema, display_phone_number: labelSchema });
const pageSchema = z.object({ id: externalIdSchema, name: labelSchema, access_token: z.string() });
const instagramAccountSchema = z.object({ id: externalIdSchema, username: labelSchema });

const ACCOUNT_READERS: Record<MetaChannelKind, (graph: GraphClient, token: Token) => Promise<GrantedAccount[]>> = {
  async whatsapp(graph, token) {
    const listNumbers = async (accountId: string): Promise<GrantedAccount[]> =>
      (await listEdge(graph, { ...token, accountId }, 'phone_numbers', numberSchema)).map((phoneNumber) => ({
        externalId: phoneNumber.id,
        name: phoneNumber.verified_name,
        phone: phoneNumber.display_phone_number,
        accountId,
        accessToken: token.accessToken,
      }));
    return (await pMap(token.businessAccountIds, listNumbers, { concurrency: REQUEST_CONCURRENCY })).flat();
  },
  async messenger(graph, token) {
    const pages = await listEdge(graph, { ...token, accountId: 'me' }, 'accounts', pageSchema, 'id,name,access_token');
    return pages.map(({ id, name, access_token: accessToken }) => ({
      externalId: id,
      name,
      phone: '',
      accountId: id,
      accessToken,
    }));
  },
  async instagram(graph, { accessToken, appSecret }) {
    const user = { accessToken, appSecret, accountId: 'me' };
    const accounts = await listEdge(graph, user, 'assigned_instagram_accounts', instagramAccountSchema, 'id,username');
    return accounts.map(({ id, username: name }) => ({ externalId: id, name, phone: '', accountId: id, accessToken }));
  },
};

const CONFIGURATION_SETTINGS = {
  whatsapp: 'META_WHATSAPP_CONFIG_ID',
  messenger: 'META_MESSENGER_CONFIG_ID',
  instagram: 'META_INSTAGRAM_CONFIG_ID',
} as const satisfies Record<MetaChannelKind, keyof Settings>;

/** The dialog and the code exchange must send the same values. */
function getClientParameters({ META_APP_ID = '', FUNCTIONS_URL }: Settings): Record<string, string> {
  return { client_id: META_APP_ID, redirect_uri: `${FUNCTIONS_URL}/metaCallback/login` };
}

/** The kinds for which the deployment's Meta app has a login configuration. */
export function listLoginKinds(settings: Settings): MetaChannelKind[] {
  return META_CHANNEL_KINDS.filter((kind) => settings.META_APP_ID && settings[CONFIGURATION_SETTINGS[kind]]);
}

export function createDialogUrl(settings: Settings, kind: MetaChannelKind, state: string): string {
  const extrasByKind: Partial<Record<MetaChannelKind, object>> = { whatsapp: { extras: settings.META_SIGNUP_EXTRAS } };
  const query = new URLSearchParams({
    ...getClientParameters(settings),
    config_id: settings[CONFIGURATION_SETTINGS[kind]] ?? '',
    response_type: 'code',
    override_default_response_type: 'true',
    state,
    ...extrasByKind[kind],
  });
  return `${settings.META_DIALOG_URL}?${query}`;
}

/** A `code` is valid once, for 30 seconds. Rejects with a `ProviderError`. */
export async function exchangeLoginCode(settings: Settings, kind: MetaChannelKind, code: string): Promise<MetaGrant> {
  const { META_APP_ID: appId, META_APP_SECRET: appSecret } = settings;
  const graph = createGraphClient(settings.META_GRAPH_URL);
  const { access_token: accessToken } = await graph.request(
    { accessToken: '' },
    {
      path: 'oauth/access_token',
      query: { ...getClientParameters(settings), client_secret: appSecret, code },
      responseSchema: z.object({ access_token: z.string().min(1) }),
    },
  );
  const { data } = await graph.request(
    { accessToken: `${appId}|${appSecret}` },
    {
      path: 'debug_token',
      query: { input_token: accessToken },
      responseSchema: z.object({ data: tokenDescriptionSchema }),
    },
  );
  const businessAccountIds = data.granular_scopes.flatMap((scope) => scope.target_ids);
  const accounts = await ACCOUNT_READERS[kind](graph, { accessToken, appSecret, businessAccountIds });
  return { metaUserId: data.user_id, accounts };
}

/** Meta approves an app, so the setting covers the channels of the deployment's app, or all of them if it has none. */
export function hasHumanAgentApproval(settings: Settings, { appSecret }: ChannelCredentials): boolean {
  return settings.META_HUMAN_AGENT_APPROVED && (!settings.META_APP_ID || appSecret === settings.META_APP_SECRET);
}
