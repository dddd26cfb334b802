import { useMutation } from '@tanstack/react-query';
import { useDeviceServices } from '@/core/device';
import { fetchStatement } from '@/core/query/activity';
import { getStatementFileName, type Period, toTimeRange } from '../period';

export function useShareStatement() {
  const { share } = useDeviceServices();

  return useMutation({
    async mutationFn(period: Period | undefined) {
      const content = await fetchStatement(toTimeRange(period));
      await share.shareFile({
        fileName: getStatementFileName(period),
        mimeType: 'text/csv',
        content,
      });
    },
  });
}
