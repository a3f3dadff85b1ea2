import * as z from 'zod';

const ADDRESS = /^https?:\/\/([a-z\d.-]+|\[[\da-f:]+\])(:\d{1,5})?(\/[^\s?#]*)?$/i;
const BYTE = String.raw`(0|[1-9]\d{0,2})`;
/** Hosts that the public internet cannot reach. Only to these may tokens go in the clear. */
const LOCAL_HOSTS = [
  new RegExp(String.raw`^(10|127)(\.${BYTE}){3}$`),
  new RegExp(String.raw`^(192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))(\.${BYTE}){2}$`),
  // The shared range, which private networks such as Tailscale use.
  new RegExp(String.raw`^100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7])(\.${BYTE}){2}$`),
  /^\[(::1|(f[cd][\da-f]{2}|fe80):.*)\]$/,
  /^[a-z][a-z\d-]*$/,
  /\.(local|localhost|lan|internal|home\.arpa)$/,
];

function isLocal(address: string): boolean {
  const host = ADDRESS.exec(address)?.[1]?.toLowerCase() ?? '';
  return LOCAL_HOSTS.some(pattern => pattern.test(host));
}

function withScheme(address: string): string {
  if (address.includes('://')) return address;
  return `${isLocal(`http://${address}`) ? 'http' : 'https'}://${address}`;
}

/** A server's address as typed, in the one spelling by which its queues are found again. */
export const serverAddressField = z
  .string('Enter the server’s address')
  .trim()
  .min(1, 'Enter the server’s address')
  .overwrite(address =>
    withScheme(address)
      .replace(/^\w+:\/\/[^/]*/, origin => origin.toLowerCase())
      .replace(/\/+$/, ''),
  )
  .regex(ADDRESS, { error: 'Enter an address such as https://stock.example.com', abort: true })
  .refine(
    address => address.startsWith('https:') || isLocal(address),
    'Enter an https:// address. Plain http is only for a server on your own network.',
  );
