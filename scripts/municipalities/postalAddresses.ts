import { getAddress, type Address } from 'yubin';

const POSTAL_CODE_LIMIT = 10_000_000;

/** Every assigned postal code, in ascending order. `yubin` has no listing, so each number is looked up. */
export function listPostalAddresses(): Address[] {
  const addresses: Address[] = [];
  for (let value = 0; value < POSTAL_CODE_LIMIT; value++) {
    const address = getAddress(String(value).padStart(7, '0'));
    if (address) addresses.push(address);
  }
  return addresses;
}
