import { getReport, listReportRecords } from '../api/reports';
import { useApiQuery, usePagedQuery } from './useApiQuery';

const RESOURCES = {
  production: 'production',
  purchasing: 'purchases',
  sales: 'sales',
  machines: 'machines',
  stock: 'stock',
};

/** params are { subject, groupBy, from, to, unit }. */
export function useReport(params) {
  return useApiQuery({
    queryKey: [RESOURCES[params.subject], 'report', params],
    queryFn: () => getReport(params),
  });
}

/** params are those of useReport, with the key of one group. */
export function useReportRecords(params) {
  return usePagedQuery({
    queryKey: [RESOURCES[params.subject], 'reportRecords'],
    fetchPage: listReportRecords,
    params,
  });
}
