import type { StoreTransaction } from '../services/types';
import { apiClient } from './client';
import type { Me } from './me';
import type { Schemas } from './types';

export type Subscription = Schemas['Subscription'];

// The server waits for the store before it answers.
const PURCHASE_REGISTRATION_TIMEOUT_MS = 30_000;

export async function fetchIsNumberAvailable(): Promise<boolean> {
  const response = await apiClient.get<Schemas['Availability']>('/subscription/availability');
  return response.data.service_number_available;
}

export async function registerPurchase({ store, transactionId }: StoreTransaction): Promise<Me> {
  const purchase: Schemas['Purchase'] = { store, transaction_id: transactionId };
  const response = await apiClient.post<Me>('/subscription/purchases', purchase, {
    timeout: PURCHASE_REGISTRATION_TIMEOUT_MS,
  });
  return response.data;
}
