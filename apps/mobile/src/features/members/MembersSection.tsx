import { Fragment, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import type { Membership } from '../../api/types';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ErrorState } from '../../components/ErrorState';
import { Skeleton } from '../../components/Skeleton';
import { compareNames } from '../../formatting/sorting';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useRecords } from '../../storage/useRecords';
import { useCurrentUser } from '../../stores/useCurrentUser';
import { getMemberName } from './getMemberName';
import { LeaveFarmButton } from './LeaveFarmButton';
import { MemberRow } from './MemberRow';
import { useFarmPermissions } from './useFarmPermissions';

const SKELETON_HEIGHTS = [180];

function isActiveOwner({ role, status }: Membership): boolean {
  return role === 'owner' && status === 'active';
}

/** Orders owners first and invitations last, each group by name. */
function compareMemberships(first: Membership, second: Membership): number {
  return (
    Number(isActiveOwner(second)) - Number(isActiveOwner(first)) ||
    Number(first.status === 'pending') - Number(second.status === 'pending') ||
    compareNames(getMemberName(first), getMemberName(second))
  );
}

export function MembersSection({ farmId }: { farmId: string }): ReactNode {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const { canManageFarm, isLoading } = useFarmPermissions(farmId);
  const { data: memberships, error, refetch } = useRecords('membership', { farmId });
  if (error) return <ErrorState message="The members could not be read." onRetry={refetch} />;
  if (!memberships || isLoading) return <Skeleton heights={SKELETON_HEIGHTS} />;

  const ownMembership = memberships.find((membership) => membership.userId === user.id);
  const otherMemberships = memberships.filter((membership) => membership !== ownMembership);
  const hasOtherOwner = otherMemberships.some(isActiveOwner);

  return (
    <Card title="Members">
      {[...memberships].sort(compareMemberships).map((membership, index) => (
        <Fragment key={membership.id}>
          {index > 0 && <Divider />}
          <MemberRow
            membership={membership}
            isCurrentUser={membership === ownMembership}
            canManageFarm={canManageFarm}
          />
        </Fragment>
      ))}
      {otherMemberships.length === 0 && (
        <AppText color="secondary">Share this farm with your agronomist or technician.</AppText>
      )}
      {canManageFarm && (
        <AppButton
          label="Invite a member"
          variant="secondary"
          glyph="account-plus-outline"
          isCompact
          onPress={() => navigation.navigate('InviteMember', { farmId })}
        />
      )}
      {ownMembership && hasOtherOwner && <LeaveFarmButton membershipId={ownMembership.id} />}
      {!hasOtherOwner && otherMemberships.some(({ status }) => status === 'active') && (
        <AppText variant="caption">To leave this farm, make another member an owner first.</AppText>
      )}
    </Card>
  );
}
