import type { ApiClient } from './apiClient';
import type { StaffMemberCreate, StaffMemberList, StaffMemberUpdate, User } from './generated';

export type RoleChange = StaffMemberUpdate & { id: string };

export function fetchStaffMembers(api: ApiClient): Promise<StaffMemberList> {
  return api.request({ url: '/staff/members' });
}

export function addStaffMember(api: ApiClient, fields: StaffMemberCreate): Promise<User> {
  return api.request({ method: 'POST', url: '/staff/members', data: fields });
}

export function changeStaffMemberRole(api: ApiClient, { id, role }: RoleChange): Promise<User> {
  return api.request({ method: 'PATCH', url: `/staff/members/${id}`, data: { role } });
}

export function removeStaffMember(api: ApiClient, id: string): Promise<void> {
  return api.request({ method: 'DELETE', url: `/staff/members/${id}` });
}
