import { ListSkeleton, Skeleton } from '../ui';

export function GreetingsSkeleton() {
  return (
    <>
      <Skeleton height={150} radius={24} />
      <Skeleton width={110} />
      <ListSkeleton />
    </>
  );
}
