import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '../QueryContent';
import { Screen } from '../Screen';
import { ShareFileButton } from '../ShareFileButton';

/** The frame of a purchase's or subcontract's detail. title shows until query has the order. */
export function SupplyOrderScreen({
  query,
  title,
  printPath,
  renderMenu,
  children,
}) {
  const { t } = useTranslation();
  const order = query.data;
  return (
    <Screen
      title={order?.no ?? title}
      subtitle={order?.accountName}
      actions={
        order && (
          <>
            <ShareFileButton
              icon={Printer}
              label={t('common.print')}
              path={printPath}
            />
            {renderMenu(order)}
          </>
        )
      }
    >
      <QueryContent query={query}>{children}</QueryContent>
    </Screen>
  );
}
