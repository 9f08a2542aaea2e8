import { describeMemberRemoval, isLastManager, summarizeStaffMembers } from './staffMembers';
import { buildUser } from '../../../test/factories';

const manager = buildUser('manager');
const staff = buildUser('staff');

it('identifies the only manager', () => {
  expect([manager, staff].map((member) => isLastManager(member, [manager, staff]))).toEqual([
    true,
    false,
  ]);
});

it('has no last manager when there are two', () => {
  expect(isLastManager(manager, [manager, { ...staff, role: 'manager' }])).toBe(false);
});

it.each([
  ['1 manager, no kitchen staff', [manager]],
  ['2 managers, 2 kitchen staff', [manager, manager, staff, staff]],
])('summarizes a team as %j', (expected, members) => {
  expect(summarizeStaffMembers(members)).toBe(expected);
});

it.each([
  [true, 'Their account becomes a student account.'],
  [false, 'Their account will be deleted.'],
])('describes the removal of a member with schoolVerified %s', (schoolVerified, expected) => {
  expect(describeMemberRemoval({ ...staff, schoolVerified }, false)).toContain(expected);
});

it('addresses a manager who removes their own account', () => {
  expect(describeMemberRemoval(manager, true)).toContain('Your account will be deleted.');
});
