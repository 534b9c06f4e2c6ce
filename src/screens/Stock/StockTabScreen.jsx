import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Diff from 'lucide-react-native/icons/diff';
import { useTranslation } from 'react-i18next';
import { ExportButton } from '../../components/ExportButton';
import { Screen } from '../../components/Screen';
import { HeaderMenu } from '../../components/sheets/MenuSheet';

/** The frame of Stock's tabs. With exportPath, the header shares the filtered list. */
export function StockTabScreen({ tabBar, exportPath, filters, children }) {
  const { t } = useTranslation();
  const { transfer, adjustment } = useStockActions();
  return (
    <Screen
      title={t('modules.stock')}
      tabBar={tabBar}
      actions={
        <>
          {Boolean(exportPath) && (
            <ExportButton path={exportPath} params={filters} />
          )}
          <HeaderMenu actions={[transfer, adjustment]} />
        </>
      }
    >
      {children}
    </Screen>
  );
}

/** Returns the actions that open the transfer and adjustment forms. */
export function useStockActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    transfer: {
      label: t('stock.documentTypes.transfer'),
      icon: ArrowLeftRight,
      onPress: () => navigation.navigate('StockTransfer'),
    },
    adjustment: {
      label: t('stock.documentTypes.adjust'),
      icon: Diff,
      onPress: () => navigation.navigate('StockAdjustment'),
    },
  };
}
