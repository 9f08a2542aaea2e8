import { formatCount } from '@/lib/text';
import type { Role, User } from '@/services/generated';

function countRole(members: User[], role: Role): number {
  return members.filter((member) => member.role === role).length;
}

export function isLastManager(member: User, members: User[]): boolean {
  return member.role === 'manager' && countRole(members, 'manager') === 1;
}

/** Formats "1 manager, 4 kitchen staff". */
export function summarizeStaffMembers(members: User[]): string {
  const managers = formatCount(countRole(members, 'manager'), 'manager');
  return `${managers}, ${countRole(members, 'staff') || 'no'} kitchen staff`;
}

export function describeMemberRemoval(member: User, isCurrentUser: boolean): string {
  const [subject, possessive] = isCurrentUser ? ['You', 'Your'] : [member.firstName, 'Their'];
  const outcome = member.schoolVerified ? 'becomes a student account' : 'will be deleted';
  return `${subject} will lose the staff area right away. ${possessive} account ${outcome}.`;
}
