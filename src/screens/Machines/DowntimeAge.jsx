import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { formatAge } from '../../utils/dates';
import { getDowntimeStart } from './statuses';

const REFRESH_INTERVAL_MS = 30000;

/** How long ago a record stopped its machine; it keeps counting on a screen left open. */
export function DowntimeAge({ record }) {
  const { t } = useTranslation();
  const [, forceRender] = useReducer(renderCount => renderCount + 1, 0);
  useEffect(() => {
    const interval = setInterval(forceRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  const key = record.kind === 'fault' ? 'reported' : 'started';
  return (
    <AppText variant="caption">
      {t(`machines.twin.${key}`, { age: formatAge(getDowntimeStart(record)) })}
    </AppText>
  );
}
