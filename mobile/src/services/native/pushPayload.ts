import { z } from 'zod';

const pushPayloadSchema = z.object({
  kind: z.enum(['message', 'missed_call', 'subscription_expired']),
  notification_id: z.string(),
  title: z.string(),
  body: z.string(),
  message_id: z.string().optional(),
  caller_number: z.string().optional(),
});

export type PushPayload = z.infer<typeof pushPayloadSchema>;

/** Returns undefined for data that this version of the app does not understand. */
export function parsePushPayload(data: unknown): PushPayload | undefined {
  return pushPayloadSchema.safeParse(data).data;
}
