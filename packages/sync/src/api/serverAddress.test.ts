import { serverAddressField } from './serverAddress';

test.each([
  [' Stock.Example.com/ ', 'https://stock.example.com'],
  ['HTTPS://stock.example.com/Inventory/', 'https://stock.example.com/Inventory'],
  ['192.168.1.20:4000', 'http://192.168.1.20:4000'],
  ['localhost:4000', 'http://localhost:4000'],
  ['203.0.113.7:4000', 'https://203.0.113.7:4000'],
])('“%s” is spelled %s, so that its queues are found again', (typed, address) => {
  expect(serverAddressField.parse(typed)).toBe(address);
});

test.each(['', 'ftp://example.com', 'my server', 'https://example.com/?a=1'])(
  '“%s” is refused',
  typed => {
    expect(serverAddressField.safeParse(typed).error?.issues[0]?.message).toMatch(/^Enter /);
  },
);

const overHttp = (host: string) => serverAddressField.safeParse(`http://${host}:4000`);

test.each([
  ...['127.0.0.1', '10.0.2.2', '172.31.0.9', '192.168.1.20', '169.254.1.1', '100.101.2.3'],
  ...['[::1]', '[fd12:3456::1]', 'shop-pc', 'Stock.local', 'stock.lan', 'stock.home.arpa'],
])('%s is local, so plain http will do', host => {
  expect(overHttp(host).success).toBe(true);
});

test.each([
  ...['stock.example.com', '203.0.113.7', '172.32.0.9', '100.128.0.1', '[2001:db8::1]'],
  ...['10.example.com', '192.168.1.1.example.com', 'local.example.com', '010.0.0.1', '3405803783'],
])('%s may be on the internet, so it needs https', host => {
  expect(overHttp(host).error?.issues[0]?.message).toMatch(/^Enter an https:/);
});
