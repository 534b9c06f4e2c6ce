import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { ShareFileButton } from '../../components/ShareFileButton';
import { Sheet } from '../../components/sheets/Sheet';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useWorkOrder } from '../../hooks/useProduction';
import { listShortages, Materials, ShortageSheet } from './Materials';
import { isWorkOrderOpen } from './presentation';
import { WorkOrderMenu } from './WorkOrderMenu';
import {
  CardRow,
  WorkOrderCards,
  WorkOrderDetails,
  WorkOrderSummary,
} from './WorkOrderSections';

export function WorkOrderDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useWorkOrder(route.params.id);
  const workOrder = query.data;
  const isOpen = isWorkOrderOpen(workOrder?.status);
  return (
    <Screen
      title={workOrder?.no ?? t('production.workOrder.title')}
      subtitle={workOrder && t('production.workOrder.title')}
      actions={
        workOrder && (
          <>
            <ShareFileButton
              icon={Printer}
              label={t('production.workOrder.print')}
              path={`/documents/work-orders/${workOrder.id}`}
            />
            <WorkOrderMenu workOrder={workOrder} />
          </>
        )
      }
    >
      <QueryContent query={query}>
        {() => (
          <>
            <ScrollContent isRefreshable>
              <WorkOrderSummary workOrder={workOrder} />
              <WorkOrderCards workOrder={workOrder} />
              <Materials
                availability={workOrder.availability}
                unit={workOrder.product.unit}
                isOpen={isOpen}
              />
              <WorkOrderDetails workOrder={workOrder} />
            </ScrollContent>
            {isOpen && <WorkOrderFooter workOrder={workOrder} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function WorkOrderFooter({ workOrder }) {
  const { t } = useTranslation();
  const getOpenHandler = useOpenRecord();
  const [openSheet, setOpenSheet] = useState(null);
  const onClose = () => setOpenSheet(null);
  const openCards = workOrder.cards.filter(card => card.status !== 'done');
  const enterOutput =
    openCards.length === 1
      ? getOpenHandler('operation_card', openCards[0].id)
      : () => setOpenSheet('cards');
  return (
    <>
      <Footer>
        {listShortages(workOrder.availability).length > 0 && (
          <Button
            fill
            variant="secondary"
            label={t('production.materials.shortages')}
            onPress={() => setOpenSheet('shortages')}
          />
        )}
        <Button
          fill
          label={t('production.workOrder.enterOutput')}
          onPress={enterOutput}
        />
      </Footer>
      {openSheet === 'shortages' && (
        <ShortageSheet workOrder={workOrder} onClose={onClose} />
      )}
      {openSheet === 'cards' && (
        <Sheet
          title={t('production.workOrder.chooseCard')}
          layout="rows"
          onClose={onClose}
        >
          {openCards.map(card => (
            <CardRow key={card.id} card={card} onBeforeOpen={onClose} />
          ))}
        </Sheet>
      )}
    </>
  );
}
