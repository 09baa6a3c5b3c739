import { expect, it } from 'vitest';
import { isPublicAddress } from './public-agent';

it.each([
  ...['0.0.0.0', '10.1.2.3', '100.64.0.1', '127.0.0.1', '169.254.0.1', '172.16.0.1', '192.168.1.1'],
  ...['192.0.0.8', '198.18.0.1', '224.0.0.1', '255.255.255.255'],
  ...[
    '::',
    '::1',
    '::a01:203',
    '::ffff:10.1.2.3',
    '64:ff9b::a01:203',
    '2002:a01:203::',
    'fd00::1',
    'fe80::1',
    'fec0::1',
  ],
  'not an address',
])('classifies %s as not public', (address) => {
  expect(isPublicAddress(address)).toBe(false);
});

it.each(['93.184.215.14', '172.32.0.1', '::ffff:93.184.215.14', '2606:2800:21f::1'])(
  'classifies %s as public',
  (address) => {
    expect(isPublicAddress(address)).toBe(true);
  },
);
