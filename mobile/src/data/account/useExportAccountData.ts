import { getJapanDate } from '@engawa/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { useServices } from '../../services/useServices';
import { callFunction } from '../callFunction';
import { type Action, useAction } from '../useAction';

export function useExportAccountData(): Action<void> {
  const { backend, fileSharer } = useServices();
  return useAction(async () => {
    const { json } = await callFunction(backend, 'exportAccountData', {}, millisecondsInMinute);
    await fileSharer.shareText({
      content: json,
      fileName: `engawa-data-${getJapanDate(Date.now())}.json`,
      mimeType: 'application/json',
    });
  });
}
