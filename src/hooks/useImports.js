import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';
import { ApiError } from '../api/client';
import { importFile } from '../api/imports';
import { useServices } from '../services/ServicesContext';
import { describeError } from '../utils/errors';
import { showErrorToast } from '../utils/toast';
import { useSave } from './useSave';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

/**
 * The import flow: pickFile, then changeOptions any number of times, then confirm.
 * preview is { file, options, report } of the last check that succeeded, so
 * confirm saves exactly what is on screen.
 */
export function useImport(kind) {
  const { files } = useServices();
  const [preview, setPreview] = useState(null);
  const [uploadRatio, setUploadRatio] = useState(0);

  function uploadFile({ file, options }, config) {
    if (file.size > MAX_FILE_BYTES) {
      const message = `file.size ${file.size} exceeds ${MAX_FILE_BYTES}`;
      throw new ApiError({ code: 'import_too_large', message, status: 413 });
    }
    const formData = new FormData();
    files.appendFile(formData, 'file', file);
    for (const [name, value] of Object.entries(options)) {
      formData.append(name, value);
    }
    setUploadRatio(0);
    return importFile(kind, formData, {
      ...config,
      onUploadProgress: event => setUploadRatio(event.progress ?? 0),
    });
  }

  const check = useMutation({
    mutationFn: async request =>
      uploadFile(request, { params: { dryRun: true } }),
    onSuccess: (report, request) => setPreview({ ...request, report }),
    onError: (error, request) => {
      if (request.file === preview?.file) {
        showErrorToast(describeError(error));
      } else {
        setPreview(null);
      }
    },
  });
  const save = useSave(uploadFile, {
    // Another member changed the data since the preview, which now shows how.
    onError: error => error.code === 'import_invalid' && check.mutate(preview),
  });

  async function pickFile() {
    try {
      const file = await files.pickFile();
      if (file) {
        check.mutate({ file, options: {} });
      }
    } catch {
      showErrorToast({ title: t('imports.pickFailed') });
    }
  }

  function changeOptions(options) {
    const { file } = preview;
    check.mutate({ file, options: { ...preview.options, ...options } });
  }

  return {
    preview,
    failure: check.error && {
      error: check.error,
      file: check.variables.file,
      retry: () => check.mutate(check.variables),
    },
    progress: (check.isPending || save.isPending) && {
      uploadRatio,
      isSaving: save.isPending,
    },
    result: save.result,
    pickFile,
    changeOptions,
    confirm: () => save.submit(preview),
  };
}
