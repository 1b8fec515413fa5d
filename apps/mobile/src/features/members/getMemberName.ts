import type { Membership } from '../../api/types';

export function getMemberName(membership: Membership): string {
  return membership.displayName || membership.inviteEmail;
}
