import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { downloadFile } from '../api/media';
import { useServices } from '../services/ServicesContext';
import { describeError } from '../utils/errors';
import { sanitizeFileName } from '../utils/fileNames';
import { hideToast, showErrorToast } from '../utils/toast';

/** Returns { shareDownload(path, params), isPending }: downloads an API path and opens the share sheet. */
export function useShareFile() {
  const shareContent = useShareContent();
  const download = useMutation({
    mutationFn: ({ path, params }) => downloadFile(path, params),
    onSuccess: file => {
      shareContent(file);
    },
    onError: (error, request) => {
      function retryDownload() {
        hideToast();
        download.mutate(request);
      }
      showErrorToast({
        title: t('documents.downloadFailed'),
        description: describeError(error).title,
        onRetry: error.isRetryable ? retryDownload : null,
      });
    },
  });

  function shareDownload(path, params) {
    if (!download.isPending) {
      download.mutate({ path, params });
    }
  }
  return { shareDownload, isPending: download.isPending };
}

/** Returns a function that opens the share sheet for { name, type, blob or base64 }. */
export function useShareContent() {
  const { files } = useServices();
  return file =>
    files
      .shareFile({ ...file, name: sanitizeFileName(file.name) })
      .catch(() => showErrorToast({ title: t('documents.shareFailed') }));
}
