import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { FigureStrip } from '../../../components/FigureStrip';
import { Notice } from '../../../components/Notice';
import { PagedList } from '../../../components/PagedList';
import { computeDifference } from '../../../utils/stock';
import { CountLineRow } from './CountLineRow';

/** The counted lines: those to count again, then the differences, then the matches. */
export function CountReview({ draft, onSelect, onShowProducts }) {
  const { t } = useTranslation();
  const staleLines = draft.lines.filter(line => line.countedQty === null);
  const countedLines = draft.lines.filter(line => line.countedQty !== null);
  const matchingLines = countedLines.filter(line =>
    computeDifference(line).eq(0),
  );
  const differingLines = countedLines.filter(
    line => !matchingLines.includes(line),
  );

  if (draft.lines.length === 0) {
    return (
      <EmptyState
        icon={ListChecks}
        title={t('stock.count.noLinesTitle')}
        hint={t('stock.count.noLinesHint')}
        action={{
          label: t('stock.count.showProducts'),
          onPress: onShowProducts,
        }}
      />
    );
  }
  const header = (
    <>
      <Card>
        <FigureStrip
          figures={[
            { label: t('stock.count.counted'), value: countedLines.length },
            {
              label: t('stock.count.matching'),
              value: matchingLines.length,
              color: 'success',
            },
            {
              label: t('stock.count.differing'),
              value: differingLines.length,
              color: 'warning',
            },
          ]}
        />
      </Card>
      {staleLines.length > 0 ? (
        <Notice
          tone="warning"
          title={t('stock.count.recountTitle', {
            lineCount: staleLines.length,
          })}
          description={t('stock.count.recountHint')}
        />
      ) : (
        <Notice title={t('stock.count.uncountedHint')} />
      )}
    </>
  );
  return (
    <PagedList
      query={{ data: [...staleLines, ...differingLines, ...matchingLines] }}
      getKey={line => line.product.id}
      header={header}
      renderItem={line => (
        <CountLineRow line={line} onPress={() => onSelect(line.product)} />
      )}
    />
  );
}
