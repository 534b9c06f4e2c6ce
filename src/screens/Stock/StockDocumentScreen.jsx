import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { CardHeader } from '../../components/DocumentCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { QuantityText } from '../../components/QuantityText';
import { QueryContent } from '../../components/QueryContent';
import { ReversalFooter } from '../../components/ReversalFooter';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { ReasonSheet } from '../../components/sheets/ReasonSheet';
import { ResultSheet } from '../../components/sheets/ResultSheet';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import {
  useReverseStockDocument,
  useStockDocument,
} from '../../hooks/useStock';
import { formatTimestamp } from '../../utils/dates';
import { CountLineRow } from './Count/CountLineRow';
import { listReversalEffects } from './documentEffects';

export function StockDocumentScreen({ route }) {
  const { t } = useTranslation();
  const query = useStockDocument(route.params.id);
  return (
    <Screen title={query.data?.no ?? t('stock.document.title')}>
      <QueryContent query={query}>
        {document => <DocumentContent document={document} />}
      </QueryContent>
    </Screen>
  );
}

function DocumentContent({ document }) {
  const { t } = useTranslation();
  const getOpenHandler = useOpenRecord();
  const [isReversing, setIsReversing] = useState(false);
  const canReverse = !document.reversalReason && document.lines.length > 0;
  const isCount = document.type === 'count';

  function renderLine(line) {
    const { product, qty } = line;
    const openProduct = getOpenHandler('product', product.id);
    return isCount ? (
      <CountLineRow line={line} onPress={openProduct} />
    ) : (
      <ListRow
        title={product.name}
        subtitle={product.code}
        trailing={
          <QuantityText
            qty={qty}
            unit={product.unit}
            signed={document.type === 'adjust'}
          />
        }
        onPress={openProduct}
      />
    );
  }

  return (
    <>
      <PagedList
        query={{ data: isCount ? document.countLines : document.lines }}
        getKey={(line, index) => `${index}`}
        header={
          <>
            <DocumentSummary document={document} />
            <Section title={t('common.lines')} />
          </>
        }
        renderItem={renderLine}
      />
      {canReverse && <ReversalFooter onPress={() => setIsReversing(true)} />}
      {isReversing && (
        <ReversalSheet
          document={document}
          onClose={() => setIsReversing(false)}
        />
      )}
    </>
  );
}

function DocumentSummary({ document }) {
  const { t } = useTranslation();
  const { reason, reversalReason, toWarehouseName } = document;
  const status = reversalReason
    ? { label: t('common.reversed'), tone: 'danger' }
    : { label: t('stock.document.posted'), tone: 'success' };
  return (
    <Card>
      <CardHeader
        title={t(`stock.documentTypes.${document.type}`)}
        subtitle={formatTimestamp(document.createdAt)}
        status={status}
      />
      <Divider />
      <DetailRow
        label={t(
          toWarehouseName ? 'stock.transfer.source' : 'pickers.warehouse',
        )}
        value={document.warehouseName}
      />
      {Boolean(toWarehouseName) && (
        <DetailRow
          label={t('stock.transfer.destination')}
          value={toWarehouseName}
        />
      )}
      {Boolean(reason) && (
        <DetailRow label={t('common.reason')} value={reason} />
      )}
      <DetailRow label={t('common.recordedBy')} value={document.userName} />
      {Boolean(reversalReason) && (
        <Notice
          tone="danger"
          title={t('common.reversal')}
          description={reversalReason}
        />
      )}
    </Card>
  );
}

function ReversalSheet({ document, onClose }) {
  const { t } = useTranslation();
  const save = useReverseStockDocument(document.id);
  const effects = listReversalEffects(document);
  return save.result ? (
    <ResultSheet
      title={t('common.reversed')}
      subtitle={document.no}
      effects={effects}
      onClose={onClose}
    />
  ) : (
    <ReasonSheet
      title={t('common.reversal')}
      message={t('stock.document.reverseMessage')}
      confirmLabel={t('common.reverse')}
      isDestructive
      effects={effects}
      save={save}
      onClose={onClose}
    />
  );
}
