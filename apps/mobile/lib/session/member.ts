// The signed-in member, for screens behind the session gate.
import type { Org } from '@fleet/core/accounts';
import { can, type Permission } from '@fleet/core/common';
import { createContext, use } from 'react';
import type { Account } from './store';

export type Member = Account & { org: Org };

export const MemberContext = createContext<Member | null>(null);

export function useMe(): Member {
  const member = use(MemberContext);
  if (!member) throw new Error('useMe is for screens that need an organization');
  return member;
}

export const useOrg = () => useMe().org;

export const useCan = (permission: Permission) => can(useMe().role, permission);
