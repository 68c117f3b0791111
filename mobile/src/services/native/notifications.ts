import notifee, { AndroidImportance, type Event, EventType } from '@notifee/react-native';

import { i18n } from '../../i18n';
import { brandColor } from '../../theme/tokens';
import { findContactName } from './addressBook';
import { createPermissions } from './permissions';
import type { PushPayload } from './pushPayload';

const SMALL_ICON_RESOURCE = 'ic_notification';

/** Each push kind has the Android channel of the same id. */
const CHANNELS: { id: PushPayload['kind']; importance: AndroidImportance }[] = [
  { id: 'message', importance: AndroidImportance.HIGH },
  { id: 'missed_call', importance: AndroidImportance.HIGH },
  { id: 'subscription_expired', importance: AndroidImportance.DEFAULT },
];

/** notifee renders an Android notification's title and body as HTML. */
function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

/** The server has no access to the address book, so its title is a group label or the number. */
async function resolveTitle({ title, caller_number }: PushPayload): Promise<string> {
  if (!caller_number || (await createPermissions().getStatus('contacts')) !== 'granted') {
    return title;
  }
  // A failed lookup must not cost the user the notification.
  return (await findContactName(caller_number).catch(() => undefined)) ?? title;
}

export function createNotificationChannels(): Promise<void> {
  return notifee.createChannels(
    CHANNELS.map((channel) => ({
      ...channel,
      name: i18n.t(`channels.${channel.id}`, { ns: 'notifications' }),
      sound: 'default',
    })),
  );
}

export async function displayNotification(payload: PushPayload): Promise<void> {
  await notifee.displayNotification({
    // A recording that arrives late replaces the missed-call notification with the same id.
    id: payload.notification_id,
    title: escapeHtml(await resolveTitle(payload)),
    body: escapeHtml(payload.body),
    data: payload,
    android: {
      channelId: payload.kind,
      smallIcon: SMALL_ICON_RESOURCE,
      color: brandColor,
      showTimestamp: true,
      // Android 7 has no channels and takes the sound from the notification.
      sound: 'default',
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
  });
}

export function onNotificationTap(listener: (data: unknown) => void): void {
  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      listener(detail.notification?.data);
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
}

export async function getLaunchNotificationData(): Promise<unknown> {
  return (await notifee.getInitialNotification())?.notification.data;
}

export async function updateBadge(unreadCount: number): Promise<void> {
  await notifee.setBadgeCount(unreadCount);
  if (unreadCount > 0) {
    return;
  }
  // Android launchers derive the badge from the displayed notifications.
  for (const { id, notification } of await notifee.getDisplayedNotifications()) {
    if (id && notification.data?.kind === 'message') {
      await notifee.cancelDisplayedNotification(id);
    }
  }
}

export async function clearNotifications(): Promise<void> {
  await notifee.cancelDisplayedNotifications();
  await notifee.setBadgeCount(0);
}
