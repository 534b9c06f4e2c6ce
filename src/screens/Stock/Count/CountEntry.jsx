import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { CardHeader } from '../../../components/DocumentCard';
import { DecimalField } from '../../../components/forms/DecimalField';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { MAX_LINE_COUNT } from '../../../config/limits';
import { useStockItems } from '../../../hooks/useStock';
import { colors, spacing } from '../../../theme';
import { describeError } from '../../../utils/errors';
import { formatQuantity, joinParts } from '../../../utils/format';
import { getWarehouseQty } from '../../../utils/stock';

/** Takes the counted quantity of a product, and saves it in the draft. */
export function CountEntry({ product, draft, saveDraft, onClose }) {
  const { t } = useTranslation();
  const line = draft.lines.find(item => item.product.id === product.id);
  const otherLines = draft.lines.filter(item => item !== line);
  // A correction keeps the balance of the first entry, so a movement since then is noticed.
  const isCorrection = Boolean(line) && line.countedQty !== null;

  function saveLines(lines) {
    saveDraft(lines.length > 0 ? { ...draft, lines } : null);
    onClose();
  }

  const renderForm = initialLine => (
    <EntryForm
      line={initialLine}
      onSave={savedLine => saveLines([savedLine, ...otherLines])}
      onRemove={line && (() => saveLines(otherLines))}
      onClose={onClose}
    />
  );
  if (isCorrection) {
    return renderForm(line);
  }
  if (otherLines.length >= MAX_LINE_COUNT) {
    return (
      <EntryRefusal
        title={t('stock.count.full', { lineCount: MAX_LINE_COUNT })}
        description={t('stock.count.fullHint')}
        onClose={onClose}
      />
    );
  }
  return (
    <WithBalance
      product={product}
      warehouseId={draft.warehouse.id}
      onClose={onClose}
    >
      {basedOnQty => renderForm({ product, basedOnQty, countedQty: null })}
    </WithBalance>
  );
}

/** Renders children(qty) with the server's balance, or offline with the cached one. */
function WithBalance({ product, warehouseId, onClose, children }) {
  const { t } = useTranslation();
  const query = useStockItems(
    { productId: product.id },
    { persister: undefined },
  );
  const item = query.data?.[0];
  if (!query.isFetchedAfterMount) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.brand}
        style={styles.spinner}
      />
    );
  }
  return item ? (
    children(getWarehouseQty(item, warehouseId))
  ) : (
    <EntryRefusal
      title={t('states.errorTitle')}
      description={query.error && describeError(query.error).title}
      onClose={onClose}
    />
  );
}

function EntryForm({ line, onSave, onRemove, onClose }) {
  const { t } = useTranslation();
  // The form keeps the balance that it opened with, whatever is posted meanwhile.
  const form = useForm({ defaultValues: line });
  const { product, basedOnQty } = form.getValues();
  useEffect(() => {
    form.setFocus('countedQty');
  }, [form]);
  return (
    <Column>
      <CardHeader
        title={product.name}
        subtitle={joinParts(
          product.code,
          t('stock.count.recordedQty', {
            qty: formatQuantity(basedOnQty, product.unit),
          }),
        )}
      />
      <DecimalField
        control={form.control}
        name="countedQty"
        label={t('stock.count.countedQty')}
        unit={product.unit}
        isRequired
        allowZero
      />
      <Row>
        <Button
          fill
          variant="secondary"
          label={t(onRemove ? 'stock.count.remove' : 'common.dismiss')}
          onPress={onRemove ?? onClose}
        />
        <Button
          fill
          label={t('common.save')}
          onPress={form.handleSubmit(onSave)}
        />
      </Row>
    </Column>
  );
}

function EntryRefusal({ onClose, ...notice }) {
  const { t } = useTranslation();
  return (
    <Column>
      <Notice tone="warning" {...notice} />
      <Button variant="secondary" label={t('common.done')} onPress={onClose} />
    </Column>
  );
}

const styles = StyleSheet.create({ spinner: { padding: spacing.xxl } });
