import { expect, it } from 'vitest';
import { listPreparationItems, renderTableHtml } from './preparation-list';

it('sums quantities exactly across spellings, keeps units apart, and subtracts ready orders', () => {
  const orders = [
    {
      status: 'new',
      items: [
        { name: 'كنافة', unit: 'كيلو', qty: 0.1 },
        { name: 'كنافة', unit: 'صحن', qty: 2 },
      ],
    },
    { status: 'ready', items: [{ name: 'كنافه', unit: 'كيلو', qty: 0.2 }] },
  ];
  expect(listPreparationItems(orders)).toEqual([
    { name: 'كنافة', unit: 'كيلو', qty: 0.3, remainingQty: 0.1, orderCount: 2 },
    { name: 'كنافة', unit: 'صحن', qty: 2, remainingQty: 2, orderCount: 1 },
  ]);
});

it('prints markup in a name as text', () => {
  const html = renderTableHtml({ title: '<b>', direction: 'rtl', rows: [['<img src=x>']] });
  expect(html).toContain('<h1>&lt;b&gt;</h1><table><tr><td>&lt;img src=x&gt;</td></tr>');
});
