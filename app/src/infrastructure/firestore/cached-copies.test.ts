import { QueryClient } from '@tanstack/react-query';
import { expect, it } from 'vitest';
import { updateCachedCopies } from './cached-copies';

const PATH = ['projects', 'shop', 'orders'];
const OTHER_ORDER = { id: 'other', status: 'new' };
const createEntries = (status) => {
  const order = { id: 'order', status, items: [{ name: 'Cake' }] };
  return {
    document: [[...PATH, 'order'], order],
    list: [
      [...PATH, ['byCustomer']],
      [order, OTHER_ORDER],
    ],
    pages: [[...PATH, ['all'], 'pages'], { items: [OTHER_ORDER, order], hasMore: true }],
  };
};

it.each(['document', 'list', 'pages'])('copies a change in the %s entry to the other entries', (sourceName) => {
  const client = new QueryClient();
  const otherProjectKey = ['projects', 'clinic', 'orders', 'order'];
  client.setQueryData(otherProjectKey, { id: 'order', status: 'new' });
  for (const [key, data] of Object.values(createEntries('new'))) client.setQueryData(key, data);
  const [sourceKey, sourceData] = createEntries('ready')[sourceName];
  client.setQueryData(sourceKey, sourceData);

  updateCachedCopies(client, sourceKey, () => false);

  for (const [key, data] of Object.values(createEntries('ready'))) expect(client.getQueryData(key)).toEqual(data);
  expect(client.getQueryData(otherProjectKey)).toEqual({ id: 'order', status: 'new' });
});
