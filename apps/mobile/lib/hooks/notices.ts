// Queries for compliance and device notices.
import { noticeRoutes } from '@fleet/core/notices';
import { usePagedQuery } from '../api';

export const useNotices = () => usePagedQuery(noticeRoutes.list, { query: { limit: 50 } });
