import { serverAddressField } from './serverAddress';

test.each([
  [' Stock.Example.com/ ', 'https://stock.example.com'],
  ['HTTPS://stock.example.com/Inventory/', 'https://stock.example.com/Inventory'],
  ['192.168.1.20:4000', 'http://192.168.1.20:4000'],
  ['localhost:4000', 'http://localhost:4000'],
])('“%s” is spelled %s, so that its queues are found again', (typed, address) => {
  expect(serverAddressField.parse(typed)).toBe(address);
});

test.each(['', 'ftp://example.com', 'my server', 'https://example.com/?a=1'])(
  '“%s” is refused',
  typed => {
    expect(serverAddressField.safeParse(typed).error?.issues[0]?.message).toMatch(/^Enter /);
  },
);
