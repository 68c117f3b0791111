import { apiClient } from './client';
import type { Schemas } from './types';

export type BlockedPrefix = Schemas['BlockedPrefix'];
export type Country = Schemas['Country'];

/** The first page holds all of an account's prefixes. */
export async function fetchBlockedPrefixes(): Promise<BlockedPrefix[]> {
  const response = await apiClient.get<Schemas['BlockedPrefixPage']>('/blocked-prefixes');
  return response.data.items;
}

/** `prefix` is written as it is dialled from Italy; the server validates and normalizes it. */
export async function blockPrefix(prefix: string): Promise<void> {
  await apiClient.post('/blocked-prefixes', { prefix });
}

export async function unblockPrefix(prefixId: string): Promise<void> {
  await apiClient.delete(`/blocked-prefixes/${prefixId}`);
}

export async function fetchCountries(): Promise<Country[]> {
  const response = await apiClient.get<Schemas['CountryList']>('/countries');
  return response.data.countries;
}
