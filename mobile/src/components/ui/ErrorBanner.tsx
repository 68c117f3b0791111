import { Banner, type BannerProps } from './Banner';
import { useAnnouncement } from './useAnnouncement';

export function ErrorBanner({ message, action }: Pick<BannerProps, 'message' | 'action'>) {
  useAnnouncement(message);

  return <Banner icon="alert-circle-outline" tone="danger" message={message} action={action} />;
}
