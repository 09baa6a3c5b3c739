/** The one Meta app that the fake's login dialog knows. */
export const FAKE_META_APP = {
  META_APP_ID: '800000000000001',
  META_APP_SECRET: '0123456789abcdef0123456789abcdef',
  META_VERIFY_TOKEN: 'dev-meta-verify-token',
  META_WHATSAPP_CONFIG_ID: '810000000000001',
  META_MESSENGER_CONFIG_ID: '810000000000002',
  META_INSTAGRAM_CONFIG_ID: '810000000000003',
};

/** The settings of a deployment whose Meta app is on the fake at `origin`. */
export function getFakeMetaSettings(origin: string): Record<string, string> {
  const graphUrl = `${origin}/v26.0`;
  return {
    ...FAKE_META_APP,
    META_GRAPH_URL: graphUrl,
    INSTAGRAM_GRAPH_URL: graphUrl,
    META_DIALOG_URL: `${graphUrl}/dialog/oauth`,
  };
}
