import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group, GroupMember } from '../../api/groups';
import { useGroupMembers } from '../../hooks/groups';
import { useRights } from '../../hooks/me';
import { hasSeveralGroupGreetings } from '../../utils/groupMembers';
import { ExpiredBanner } from '../ExpiredBanner';
import { OfflineBanner } from '../OfflineBanner';
import { QueryFallback } from '../QueryView';
import { RowList } from '../RowList';
import { EmptyState, ListSkeleton, SectionTitle } from '../ui';
import { GreetingPriorityNotice } from './GreetingPriorityNotice';
import { GroupGreetingRow } from './GroupGreetingRow';
import { GroupHeading } from './GroupHeading';
import { MemberRow } from './MemberRow';
import { RemoveMemberSheet } from './RemoveMemberSheet';

export function MemberList({ group }: { group: Group }) {
  const { t } = useTranslation('groups');
  const { isPremium } = useRights();
  const { items: members, query } = useGroupMembers(group.id);
  const [memberToRemove, setMemberToRemove] = useState<GroupMember | null>(null);

  const header = (
    <>
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      <ExpiredBanner message={t('expired')} />
      <GroupHeading group={group} />
      <GroupGreetingRow group={group} />
      {isPremium && members.some(hasSeveralGroupGreetings) && <GreetingPriorityNotice />}
      {members.length > 0 && <SectionTitle title={t('detail.section')} />}
    </>
  );
  const emptyState = (
    <EmptyState
      icon="account-plus-outline"
      title={t('detail.emptyTitle')}
      description={t('detail.emptyDescription')}
    />
  );

  return (
    <>
      <RowList
        data={members}
        keyExtractor={(member) => member.id}
        renderRow={(member) => (
          <MemberRow member={member} onRemove={() => setMemberToRemove(member)} />
        )}
        header={header}
        ListEmptyComponent={
          query.data ? emptyState : <QueryFallback query={query} skeleton={<ListSkeleton />} />
        }
        pagination={query}
        onRefresh={query.refetch}
      />
      {memberToRemove && (
        <RemoveMemberSheet member={memberToRemove} onClose={() => setMemberToRemove(null)} />
      )}
    </>
  );
}
