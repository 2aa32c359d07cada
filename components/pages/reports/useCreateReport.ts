import { showToast } from '@/components/common/toasts';
import { useAppNavigation } from '@/components/layout/navigation';
import type { Report } from '@/domain/api/reports';
import { REPORT_KIND_LABELS } from '@/domain/reports';
import { useOnlineWrite } from '@/services/api/useOnlineWrite';

export function useCreateReport({ projectId, kind, filter }: Pick<Report, 'projectId' | 'kind' | 'filter'>) {
  const navigation = useAppNavigation();
  const { submit, isSubmitting } = useOnlineWrite('createReport');

  async function createReport() {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    const result = await submit({ id: projectId, body: { kind, filter, timeZone } });
    if (result.status === 'refused') return showToast(result.error.message, 'error');
    navigation.setParams({ reportId: result.response.id });
    showToast(`${REPORT_KIND_LABELS[kind]} started. We’ll notify you.`, 'info');
  }

  return { createReport, isSubmitting };
}
