import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../services/useServices';
import { sendRequest } from '../sendRequest';
import { resumePdfKeys } from './resumePdfKeys';

/** The photo as printed HTML embeds it. Idle while `photoKey` is null. */
export function usePhotoDataUrl(photoKey: string | null): UseQueryResult<string> {
  const { mediaStore, pdfPrinter } = useServices();
  return useQuery({
    queryKey: resumePdfKeys.photo(photoKey),
    queryFn:
      photoKey === null
        ? skipToken
        : () => sendRequest(async () => pdfPrinter.loadJpegDataUrl(await mediaStore.urlFor(photoKey))),
    // The file behind a storage key never changes.
    staleTime: Infinity,
    // Offline it fails instead of waiting, so that the PDF can be exported without the photo.
    networkMode: 'always',
  });
}
