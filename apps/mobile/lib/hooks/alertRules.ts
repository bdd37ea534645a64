// The query for alert rules.
import { alertRuleRoutes } from '@fleet/core/safety';
import { useApiQuery } from '../api';

export const useAlertRules = () => useApiQuery(alertRuleRoutes.list, {});
