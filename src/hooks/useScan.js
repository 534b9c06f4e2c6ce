import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { resolveCode } from '../api/scan';
import { useServices } from '../services/ServicesContext';
import { describeError } from '../utils/errors';
import { parseQrValue } from '../utils/scan';

const REPEAT_INTERVAL_MS = 2000;
const MAX_VALUE_LENGTH = 120;

/**
 * Resolves scanned and typed codes; the options are Scanner's props.
 * The returned failure is { title, description, onRetry }, or null.
 */
export function useScan(options) {
  const { refTypes, isLookup, isContinuous, isActive, validateScan, onScan } =
    options;
  const { scanner } = useServices();
  const [failure, setFailure] = useState(null);
  const [acceptedCount, setAcceptedCount] = useState(0);
  const isNewRead = useRepeatFilter(isActive);
  const { mutate, isPending } = useMutation({
    mutationFn: value => findRecord(value, refTypes, isLookup),
  });

  // Frames arrive faster than renders, so the lock cannot be state.
  const isLocked = useRef(false);
  useEffect(() => {
    isLocked.current = !isActive;
  }, [isActive]);

  function refuseCode(newFailure) {
    isLocked.current = false;
    setFailure(newFailure);
  }

  function acceptResult(result) {
    const refusal =
      refTypes && !refTypes.includes(result.refType)
        ? describeWrongType(result.refType, refTypes)
        : validateScan?.(result);
    if (refusal) {
      refuseCode({ title: refusal });
      return;
    }
    isLocked.current = !isContinuous;
    setAcceptedCount(count => count + 1);
    scanner.vibrate();
    onScan(result);
  }

  function submitCode(value) {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setFailure(null);
    mutate(value, {
      onSuccess: acceptResult,
      onError: error =>
        refuseCode(describeFailure(error, () => submitCode(value))),
    });
  }

  function readCode(value) {
    if (isNewRead(value, isLocked.current)) {
      submitCode(value);
    }
  }

  function reportAmbiguousRead() {
    const title = t('scan.ambiguous');
    if (!isLocked.current && failure?.title !== title) {
      setFailure({ title, description: t('scan.ambiguousHint') });
    }
  }

  return {
    readCode,
    submitCode,
    reportAmbiguousRead,
    isPending,
    failure,
    acceptedCount,
  };
}

/**
 * The camera reports a code in every frame. A code counts again once it has
 * been out of view for REPEAT_INTERVAL_MS, or that long after scanning resumes.
 */
function useRepeatFilter(isActive) {
  const lastRead = useRef(null);
  useEffect(() => {
    if (isActive && lastRead.current) {
      const { value } = lastRead.current;
      lastRead.current = { value, time: Date.now(), isResumed: true };
    }
  }, [isActive]);

  return function isNewRead(value, isLocked) {
    const previous = lastRead.current;
    const time = Date.now();
    const isSameValue = previous?.value === value;
    if (isLocked && !isSameValue) {
      return false;
    }
    const isRepeat = isSameValue && time - previous.time < REPEAT_INTERVAL_MS;
    if (!(isRepeat && previous.isResumed)) {
      lastRead.current = { value, time };
    }
    return !isRepeat;
  };
}

async function findRecord(value, refTypes, isLookup) {
  try {
    // No code of the app is this long, so the shortened value is unknown too.
    const params = {
      value: value.slice(0, MAX_VALUE_LENGTH),
      refType: refTypes,
    };
    return await resolveCode({ ...params, lookup: isLookup });
  } catch (error) {
    // Without the server, a QR value still opens its record from the stored cache.
    const reference = !error.status && !isLookup && parseQrValue(value);
    if (reference) {
      return reference;
    }
    throw error;
  }
}

function describeWrongType(refType, refTypes) {
  const getName = type => t(`scan.refTypes.${type}`);
  return t('scan.wrongType', {
    found: getName(refType),
    expected: refTypes.map(getName).join(', '),
  });
}

function describeFailure(error, onRetry) {
  if (error.status === 404 || error.status === 422) {
    return {
      title: t('errors.unknown_code'),
      description: t('scan.unknownHint'),
    };
  }
  if (error.status === 403) {
    return {
      title: t('scan.forbidden'),
      description: t('states.forbiddenHint'),
    };
  }
  return { ...describeError(error), onRetry };
}
