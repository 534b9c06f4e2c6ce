import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Factory from 'lucide-react-native/icons/factory';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, RowGroup } from '../../components/Card';
import { CardHeader } from '../../components/DocumentCard';
import { FigureStrip } from '../../components/FigureStrip';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { MachineField } from '../../components/pickers/MachineField';
import { ProgressBar } from '../../components/ProgressBar';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useAssignMachine } from '../../hooks/useProduction';
import { toBig } from '../../utils/decimals';
import { joinParts } from '../../utils/format';
import { computeUnreportedQty } from './entryWarnings';
import { buildFigure, getCardStatus, getProgress } from './presentation';

export function CardSummary({ card }) {
  const { t } = useTranslation();
  const { machine } = card;
  const figures = [
    buildFigure('target', card.targetQty),
    buildFigure('approved', card.goodQty, 'info'),
    toBig(card.pendingQty).gt(0) &&
      buildFigure('pending', card.pendingQty, 'warning'),
    buildFigure('remaining', computeUnreportedQty(card)),
  ];
  return (
    <Card>
      <CardHeader
        title={card.product.name}
        subtitle={
          machine
            ? joinParts(machine.code, machine.name)
            : t('production.card.noMachine')
        }
        status={getCardStatus(card)}
      />
      <ProgressBar {...getProgress(card)} />
      <FigureStrip figures={figures.filter(Boolean)} />
    </Card>
  );
}

/** The card's machine, saved as soon as another is chosen. */
export function CardMachine({ card }) {
  const { t } = useTranslation();
  const values = { machine: card.machine };
  const form = useForm({ values });
  const save = useAssignMachine(card.id, {
    successMessage: t('production.card.machineChanged'),
    onError: () => form.reset(values),
  });
  return (
    <Card>
      <MachineField
        control={form.control}
        disabled={save.isPending}
        onChange={save.submit}
      />
    </Card>
  );
}

export function CardLinks({ card }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getOpenHandler = useOpenRecord();
  const entryParams = {
    cardId: card.id,
    subtitle: joinParts(card.workOrderNo, card.name),
  };
  return (
    <RowGroup>
      <ListRow
        title={t('production.entry.listTitle')}
        leading={<IconCircle icon={ClipboardCheck} />}
        hasChevron
        onPress={() => navigation.push('ProductionEntries', entryParams)}
      />
      <ListRow
        title={t('production.workOrder.title')}
        subtitle={card.workOrderNo}
        leading={<IconCircle icon={Factory} />}
        hasChevron
        onPress={getOpenHandler('work_order', card.workOrderId)}
      />
    </RowGroup>
  );
}
