// Queries for the organization's users.
import { userRoutes } from '@fleet/core/accounts';
import { usePagedQuery } from '../api';

export const useUsers = () => usePagedQuery(userRoutes.list, { query: { limit: 1000 } });
