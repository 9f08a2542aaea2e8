import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { StaffMemberCreate, StaffMemberList, User } from '@/services/generated';
import { ACCOUNT_QUERY_KEY, STAFF_MEMBERS_QUERY_KEY } from '@/services/queryKeys';
import {
  addStaffMember,
  changeStaffMemberRole,
  fetchStaffMembers,
  removeStaffMember,
  type RoleChange,
} from '@/services/staffMembers';

import { useApiClient } from './useApiClient';
import { useApiMutation, type ApiMutation } from './useApiMutation';

// The member that a manager edits may be that manager.
const MEMBER_EDIT_QUERY_KEYS = [STAFF_MEMBERS_QUERY_KEY, ACCOUNT_QUERY_KEY];

export function useStaffMembers(): UseQueryResult<StaffMemberList> {
  const api = useApiClient();
  return useQuery({ queryKey: STAFF_MEMBERS_QUERY_KEY, queryFn: () => fetchStaffMembers(api) });
}

export function useAddStaffMember(): ApiMutation<StaffMemberCreate, User> {
  return useApiMutation(addStaffMember, MEMBER_EDIT_QUERY_KEYS);
}

export function useChangeStaffMemberRole(): ApiMutation<RoleChange, User> {
  return useApiMutation(changeStaffMemberRole, MEMBER_EDIT_QUERY_KEYS);
}

export function useRemoveStaffMember(): ApiMutation<string> {
  return useApiMutation(removeStaffMember, MEMBER_EDIT_QUERY_KEYS);
}
