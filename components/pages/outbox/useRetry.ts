import { useState } from 'react';

import { showToast } from '@/components/common/toasts';
import { toApiError } from '@/services/api/apiError';
import { retryItems } from '@/services/outbox/actions';
import type { OutboxItem } from '@/services/outbox/item';
import { useAppDispatch } from '@/services/redux/hooks';

export function useRetry() {
  const dispatch = useAppDispatch();
  const [isRetrying, setIsRetrying] = useState(false);

  async function retrySending(items: OutboxItem[]) {
    setIsRetrying(true);
    try {
      const { isOnline } = await dispatch(retryItems(items));
      if (!isOnline) showToast('Still no connection. Your work sends when you reconnect.', 'info');
    } catch (error) {
      showToast(toApiError(error).message, 'error');
    }
    setIsRetrying(false);
  }

  return { retrySending, isRetrying };
}
