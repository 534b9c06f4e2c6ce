import { useTranslation } from 'react-i18next';
import { useOpenRecord } from './useOpenRecord';

/** Returns the Scanner props that open the scanned record. */
export function useOpenScanned() {
  const { t } = useTranslation();
  const getOpenHandler = useOpenRecord();
  return {
    validateScan: ({ refType, refId }) =>
      getOpenHandler(refType, refId) ? undefined : t('scan.forbidden'),
    onScan: ({ refType, refId }) => getOpenHandler(refType, refId)(),
  };
}
