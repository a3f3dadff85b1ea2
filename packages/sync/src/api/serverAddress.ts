import * as z from 'zod';

const ADDRESS = /^https?:\/\/([a-z\d.-]+|\[[\da-f:]+\])(:\d{1,5})?(\/[^\s?#]*)?$/i;
const LOCAL_HOST = /^(localhost|[\d.]+|[^/:]+\.local)(:|\/|$)/i;

function withScheme(address: string): string {
  if (address.includes('://')) return address;
  return `${LOCAL_HOST.test(address) ? 'http' : 'https'}://${address}`;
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
  .regex(ADDRESS, 'Enter an address such as https://stock.example.com');
