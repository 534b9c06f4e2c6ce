import { DocumentCard } from '../../components/DocumentCard';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { joinParts } from '../../utils/format';
import { describeProgress, getCardStatus } from './presentation';

/** An operation card in a list. */
export function CardItem({ card }) {
  const getOpenHandler = useOpenRecord();
  return (
    <DocumentCard
      title={joinParts(card.name, card.machine?.code)}
      subtitle={`${card.product.name}\n${card.workOrderNo}`}
      status={getCardStatus(card)}
      progress={describeProgress(card, card.product.unit)}
      onPress={getOpenHandler('operation_card', card.id)}
    />
  );
}
