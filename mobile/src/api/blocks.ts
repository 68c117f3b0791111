import { apiClient } from './client';
import type { Schemas } from './types';

export type BlockEntry = Schemas['BlockEntry'];
export type BlockReason = BlockEntry['reason'];

export async function fetchBlockEntries(params: {
  cursor?: string;
  number?: string;
}): Promise<Schemas['BlockEntryPage']> {
  const response = await apiClient.get<Schemas['BlockEntryPage']>('/blocks', { params });
  return response.data;
}

export async function blockNumber(entry: Schemas['NewBlockEntry']): Promise<void> {
  await apiClient.post('/blocks', entry);
}

export async function unblockNumber(entryId: string): Promise<void> {
  await apiClient.delete(`/blocks/${entryId}`);
}
