import type { ExportKind, ExportRecordsData } from '../services/generated';
import { client } from '../services/generated/client.gen';
import { useDates } from '../store/DatesContext';
import { useServices } from '../store/ServicesContext';

/** Returns a function that downloads an export, and opens the share sheet only if all of it arrived. */
export function useShareExport() {
  const { platform, language } = useServices();
  const { today } = useDates();
  return async (kind: ExportKind, range?: { from: string; to: string }) => {
    const file = await platform.files.downloadFile({
      url: client.buildUrl<ExportRecordsData>({
        url: '/exports/{kind}',
        path: { kind },
        query: { ...range, language: language.get() },
      }),
      headers: client.getConfig().headers as Record<string, string>,
      name: `${kind}-${range ? `${range.from}-${range.to}` : today}.csv`,
      type: 'text/csv',
    });
    await platform.files.shareFile(file);
  };
}
