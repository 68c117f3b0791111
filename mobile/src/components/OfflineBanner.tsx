import { useQueryClient } from '@tanstack/react-query';
import dayjs from 'dayjs';

import { meQueryOptions } from '../hooks/me';
import { i18n } from '../i18n';
import { useIsOnline } from '../store/connection';
import { formatDateTime, formatTime } from '../utils/date';
import { Banner } from './ui';

interface OfflineBannerProps {
  /** `dataUpdatedAt` of the screen's query. Defaults to that of the account. */
  updatedAt?: number;
}

function formatMessage(updatedAt: number | undefined): string {
  if (!updatedAt) {
    return i18n.t('offline.banner');
  }
  return dayjs().isSame(updatedAt, 'day')
    ? i18n.t('offline.bannerWithTime', { time: formatTime(updatedAt) })
    : i18n.t('offline.bannerWithDate', { dateTime: formatDateTime(updatedAt) });
}

/** Renders nothing while the server is reachable. */
export function OfflineBanner({ updatedAt }: OfflineBannerProps) {
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();

  if (isOnline) {
    return null;
  }
  const accountUpdatedAt = queryClient.getQueryState(meQueryOptions.queryKey)?.dataUpdatedAt;
  return <Banner icon="cloud-off-outline" message={formatMessage(updatedAt ?? accountUpdatedAt)} />;
}
