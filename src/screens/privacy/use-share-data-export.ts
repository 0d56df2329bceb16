import type { AsyncAction } from '../../hooks/use-async-action';
import { useToastAction } from '../../hooks/use-toast';
import { useRuntime } from '../../hooks/use-runtime';
import { useExportPersonalDataMutation } from '../../redux/endpoints/privacy-endpoints';

/** Hands everything that is held about `userId` to the share sheet. */
export function useShareDataExport(): AsyncAction<[userId: string]> {
  const { fileSharer } = useRuntime().device;
  const [exportPersonalData] = useExportPersonalDataMutation();
  return useToastAction(async (userId: string) => {
    const request = exportPersonalData(userId);
    const files = await request.unwrap();
    // The files can be large, so they do not stay in the store.
    request.reset();
    await fileSharer.shareFiles(files);
  });
}
