import { getClientAddress } from './client-address';

test('the address is the last entry, whatever the client sent before it', () => {
  expect(getClientAddress('192.0.2.1, 192.0.2.2,203.0.113.7')).toBe(
    '203.0.113.7',
  );
});

test('there is no address without the header', () => {
  expect(getClientAddress(undefined)).toBeNull();
});

test.each([
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::/64'],
  ['2001:db8:1:2::9', '2001:db8:1:2::/64'],
  ['2001:db8::3:4:5:6', '2001:db8:0:0::/64'],
  ['2001:db8::2:3:4:5:6', '2001:db8:0:2::/64'],
])('the IPv6 address %s counts as %s', (address, expected) => {
  expect(getClientAddress(address)).toBe(expected);
});
