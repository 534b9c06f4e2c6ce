import { useMutation, useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { nanoid } from 'nanoid/non-secure';
import { useEffect, useEffectEvent, useRef } from 'react';
import { ApiError } from '../api/client';
import { useConnectionStore } from '../store/connectionStore';
import { formatTimestamp } from '../utils/dates';
import { describeError } from '../utils/errors';
import { joinParts } from '../utils/format';
import {
  applyFieldErrors,
  getChangedValues,
  validateForm,
} from '../utils/forms';
import { hideToast, showErrorToast, showSuccessToast } from '../utils/toast';
import { useUnconfirmedSaves } from './useUnconfirmedSaves';

/**
 * Sends a change. Returns { submit, isPending, error, result, reset }.
 *
 * @param sendRequest (values, config) => Promise; config carries the idempotency key.
 * @param options.form A react-hook-form: submit() validates it and sends its
 *   values, and field errors appear in it. Without it, call submit(values).
 * @param options.getQueryKey (result) => the key of a query that result replaces.
 * @param options.isDeletion Skips refetching the open screen, whose record is gone.
 * @param options.isPartial Sends only the form's changed values. For a form that
 *   opens from a list row or the profile, which may be older than the server's record.
 */
export function useSave(sendRequest, options = {}) {
  const {
    form,
    onSuccess,
    onError,
    successMessage,
    getQueryKey,
    isDeletion,
    isPartial,
  } = options;
  const queryClient = useQueryClient();
  const { sendOnce, acknowledgeEarlierSave } = useIdempotentSender(sendRequest);
  const isSending = useRef(false);
  const hasFailed = useRef(false);

  const mutation = useMutation({
    mutationFn: sendOnce,
    onSuccess: ({ result, isFirstAttempt }) => {
      form?.reset(form.getValues());
      if (getQueryKey) {
        queryClient.setQueryData(getQueryKey(result), result);
      }
      queryClient.invalidateQueries({
        refetchType: isDeletion ? 'none' : 'active',
      });
      if (isFirstAttempt) {
        showErrorToast({ title: t('errors.idempotency_key_reused') });
      } else if (successMessage) {
        showSuccessToast(successMessage);
      }
    },
    onError: (error, values) => {
      hasFailed.current = true;
      if (form) {
        applyFieldErrors(form, error);
      }
      if (error.status === 409) {
        queryClient.invalidateQueries();
      }
      showSaveError(error, Boolean(form), () => {
        acknowledgeEarlierSave();
        retry.current(values);
      });
      onError?.(error);
    },
    onSettled: () => {
      isSending.current = false;
    },
  });

  function sendValues(values) {
    if (isSending.current) {
      return;
    }
    if (hasFailed.current) {
      hideToast();
    }
    isSending.current = true;
    hasFailed.current = false;
    mutation.mutate(values);
  }

  function sendForm(values) {
    sendValues(isPartial ? getChangedValues(form, values) : values);
  }

  const submit = form ? () => validateForm(form, sendForm) : sendValues;
  const retry = useRef(submit);
  useEffect(() => {
    retry.current = submit;
  });

  // A retry button must not outlive the form that it would send.
  useEffect(
    () => () => {
      if (hasFailed.current) {
        hideToast();
      }
    },
    [],
  );

  // After the render that follows the save, the form is no longer dirty, so
  // onSuccess can navigate without the question about discarding changes.
  const notifySuccess = useEffectEvent(result => onSuccess?.(result));
  useEffect(() => {
    if (mutation.data) {
      notifySuccess(mutation.data.result);
    }
  }, [mutation.data]);

  return {
    submit,
    isPending: mutation.isPending,
    error: mutation.error,
    result: mutation.data?.result,
    reset: mutation.reset,
  };
}

/**
 * Keeps one idempotency key until a request succeeds, even if the values change.
 * If another form's unconfirmed save turns out to be saved, these values may
 * repeat it, so nothing is sent until acknowledgeEarlierSave is called.
 */
function useIdempotentSender(sendRequest) {
  const { trackSave, findEarlierSave } = useUnconfirmedSaves();
  const key = useRef(null);
  const earlierSave = useRef(null);

  async function sendOnce(values) {
    if (!useConnectionStore.getState().hasNetwork) {
      throw new ApiError({ code: 'offline', message: 'hasNetwork is false' });
    }
    earlierSave.current ??= await findEarlierSave(key.current);
    if (earlierSave.current) {
      throw new ApiError({
        code: 'earlier_save',
        message: `the unconfirmed save of ${earlierSave.current.sentAt} was saved`,
        details: earlierSave.current,
        status: 409,
      });
    }
    key.current ??= nanoid(32);
    const outcome = await trackSave(key.current, () => sendWithKey(values));
    key.current = null;
    // Without an outcome, the key was used on another record or resolved as unsaved.
    return outcome ?? sendOnce(values);
  }

  async function sendWithKey(values) {
    try {
      const config = { headers: { 'Idempotency-Key': key.current } };
      return { result: await sendRequest(values, config) };
    } catch (error) {
      if (error.code !== 'idempotency_key_reused') {
        throw error;
      }
      const { response } = error.details;
      return response ? { result: response, isFirstAttempt: true } : null;
    }
  }

  function acknowledgeEarlierSave() {
    earlierSave.current = null;
  }

  return { sendOnce, acknowledgeEarlierSave };
}

function showSaveError(error, hasForm, onRetry) {
  const { title, description } = describeError(error);
  if (error.code === 'earlier_save') {
    const { no, sentAt } = error.details;
    const details = joinParts(no, formatTimestamp(sentAt));
    showErrorToast({
      title,
      description: t('saves.earlierSaveHint', { details }),
      onRetry,
      retryLabel: t('saves.saveAsNew'),
    });
    return;
  }
  const formHint = hasForm && error.isRetryable ? t('common.formKept') : null;
  showErrorToast({
    title,
    description: description ?? formHint,
    onRetry: error.isRetryable && error.code !== 'offline' ? onRetry : null,
  });
}
