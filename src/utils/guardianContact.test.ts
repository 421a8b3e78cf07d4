import { parseGuardianContact } from './guardianContact';

test.each([
  ['+45 00 00 00 41', ['+4500000041']],
  ['(+45) 0000 0041', ['+4500000041']],
  ['+44 (0)7700 900123', ['+447700900123']],
  ['0170/0000001', ['01700000001']],
  ['٠٧٧٠٠٩٠٠١٢٣', ['07700900123']],
  ['\u202A+45\u00A000\u200E 00 00 41\u202C', ['+4500000041']],
  ['00000041 / 00000042', ['00000041', '00000042']],
  ['00000041/00000042', ['00000041', '00000042']],
  ['07700 900123 07700 900456', ['07700900123', '07700900456']],
  ['Mum 07700 900123 Dad +44 7700 900456', ['07700900123', '+447700900456']],
  ['00000041; 00 00 00 41', ['00000041']],
  ['Email: sa’id.19801980@example.org.', ['sa’id.19801980@example.org']],
  ['00000041 khan@example.org', ['00000041', 'khan@example.org']],
  ['Ask at flat 12 after 16.30', []],
])('the contact %j has the addresses %j', (contact, expected) => {
  expect(parseGuardianContact(contact).map(({ address }) => address)).toEqual(
    expected,
  );
});

test('each address is described by the words beside it', () => {
  const addresses = parseGuardianContact('Mother: 00000041, 00000042 (Father)');

  expect(addresses.map(({ description }) => description)).toEqual([
    'Mother',
    'Father',
  ]);
});
