import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Checkbox } from '../../components/Checkbox';
import { Footer } from '../../components/Footer';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { ResultSheet } from '../../components/sheets/ResultSheet';
import {
  useApprovalPreview,
  useApproveEntries,
  useEntries,
} from '../../hooks/useProduction';
import { describeError } from '../../utils/errors';
import { joinParts } from '../../utils/format';
import { showErrorToast } from '../../utils/toast';
import { PendingEntryList } from './ApprovalList';
import { describeEntryAmounts } from './presentation';
import { StockEffects, useIsBlocked } from './StockEffects';

const MAX_APPROVAL_COUNT = 50;

/** Chooses several pending entries and approves them in one action. */
export function ApprovalSelection({ onFinish }) {
  const { t } = useTranslation();
  const query = useEntries({ status: 'pending' });
  const [tappedIds, setTappedIds] = useState([]);
  const [confirmingIds, setConfirmingIds] = useState(null);
  const pendingIds = query.data?.map(entry => entry.id) ?? [];
  // An entry that another member settles meanwhile is removed from the selection.
  const selectedIds = pendingIds.filter(id => tappedIds.includes(id));
  const count = selectedIds.length;

  function toggleEntry(id) {
    if (selectedIds.includes(id)) {
      setTappedIds(selectedIds.filter(selectedId => selectedId !== id));
    } else if (count < MAX_APPROVAL_COUNT) {
      setTappedIds([...selectedIds, id]);
    } else {
      showErrorToast({
        title: t('production.approvals.selectionLimit', { count }),
      });
    }
  }

  return (
    <>
      <PendingEntryList
        query={query}
        filters={
          <AppText variant="title" color="brand">
            {count
              ? t('production.approvals.selectionCount', { count })
              : t('production.approvals.selectionHint')}
          </AppText>
        }
        renderItem={entry => (
          <SelectableEntry
            entry={entry}
            isSelected={selectedIds.includes(entry.id)}
            onPress={() => toggleEntry(entry.id)}
          />
        )}
      />
      <Footer>
        <Button
          fill
          variant="secondary"
          label={t('common.selectAll')}
          onPress={() => setTappedIds(pendingIds.slice(0, MAX_APPROVAL_COUNT))}
        />
        <Button
          fill
          label={t('production.approvals.approveSelected', { count })}
          disabled={count === 0}
          onPress={() => setConfirmingIds(selectedIds)}
        />
      </Footer>
      {confirmingIds && (
        <JointApprovalSheet
          entryIds={confirmingIds}
          onFinish={onFinish}
          onClose={() => setConfirmingIds(null)}
        />
      )}
    </>
  );
}

function SelectableEntry({ entry, isSelected, onPress }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      leading={<Checkbox isChecked={isSelected} />}
      title={describeEntryAmounts(entry)}
      subtitle={`${joinParts(entry.cardName, entry.product.name)}\n${joinParts(entry.workOrderNo, entry.operatorName)}`}
      onPress={onPress}
    />
  );
}

function JointApprovalSheet({ entryIds, onFinish, onClose }) {
  const { t } = useTranslation();
  const save = useApproveEntries(entryIds);
  const preview = useApprovalPreview(entryIds, {
    enabled: !save.isPending && !save.result,
  });
  const isBlocked = useIsBlocked(preview.data?.effects);
  const count = entryIds.length;

  if (save.result) {
    return (
      <ResultSheet
        title={t('production.approvals.approved')}
        subtitle={t('production.approvals.jointResult', { count })}
        onClose={onFinish}
      >
        <StockEffects
          title={t('production.effects.posted')}
          effects={save.result.effects}
        />
      </ResultSheet>
    );
  }
  return (
    <ConfirmSheet
      title={t('production.approvals.jointTitle', { count })}
      message={t('production.approvals.jointMessage')}
      confirmLabel={t('production.approvals.approve')}
      isDisabled={isBlocked}
      save={{
        isPending: save.isPending || preview.isLoading,
        submit: save.submit,
      }}
      onClose={onClose}
    >
      {preview.data && (
        <StockEffects
          title={t('production.effects.onApproval')}
          effects={preview.data.effects}
        />
      )}
      {preview.error && (
        <Notice tone="danger" {...describeError(preview.error)} />
      )}
    </ConfirmSheet>
  );
}
