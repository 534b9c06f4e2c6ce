import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOpenRecord } from './useOpenRecord';

/** Returns the Scanner props that open the scanned record. */
export function useOpenScanned() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getOpenHandler = useOpenRecord();
  return {
    validateScan: ({ refType, refId }) =>
      getOpenHandler(refType, refId) ? undefined : t('scan.forbidden'),
    onScan({ refType, refId }) {
      // A purchase order is scanned when its goods arrive.
      if (refType === 'purchase') {
        navigation.push('PurchaseReceive', { id: refId });
      } else {
        getOpenHandler(refType, refId)();
      }
    },
  };
}
