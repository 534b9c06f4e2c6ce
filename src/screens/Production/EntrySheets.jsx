import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { ReasonSheet } from '../../components/sheets/ReasonSheet';
import { ResultSheet } from '../../components/sheets/ResultSheet';
import { useAccess } from '../../hooks/useAccess';
import { useApproveEntry, useEntryAction } from '../../hooks/useProduction';
import { joinParts } from '../../utils/format';
import { describeEntryAmounts } from './presentation';
import { ApprovalEffects, StockEffects, useIsBlocked } from './StockEffects';

export function ApprovalResultSheet({ entry, onClose }) {
  const { t } = useTranslation();
  return (
    <ResultSheet
      title={t('production.approvals.approved')}
      subtitle={joinParts(entry.workOrderNo, entry.cardName)}
      onClose={onClose}
    >
      <StockEffects
        title={t('production.effects.posted')}
        effects={entry.postedEffects}
      />
    </ResultSheet>
  );
}

/** Confirms a submission, and lets a member who may approve it do so at once. */
export function SubmissionResultSheet({ entry, onClose }) {
  const { t } = useTranslation();
  const { canApprove } = useAccess();
  const approval = useApproveEntry();
  const isBlocked = useIsBlocked(entry.nextEffects);
  if (approval.result) {
    return <ApprovalResultSheet entry={approval.result} onClose={onClose} />;
  }
  return (
    <ResultSheet
      title={t('production.entry.submitted')}
      subtitle={describeEntryAmounts(entry)}
      extraButton={
        canApprove &&
        !isBlocked && (
          <Button
            fill
            variant="secondary"
            label={t('production.approvals.approveNow')}
            isLoading={approval.isPending}
            onPress={() => approval.submit(entry.id)}
          />
        )
      }
      onClose={onClose}
    >
      <ApprovalEffects entry={entry} />
    </ResultSheet>
  );
}

export function RejectSheet({ entry, onClose }) {
  const { t } = useTranslation();
  const save = useEntryAction(entry.id, 'reject', {
    successMessage: t('production.approvals.rejected'),
    onSuccess: onClose,
  });
  const summary = joinParts(entry.product.name, describeEntryAmounts(entry));
  return (
    <ReasonSheet
      title={t('production.approvals.rejectTitle')}
      message={t('production.approvals.rejectMessage', { summary })}
      confirmLabel={t('production.approvals.reject')}
      isDestructive
      save={save}
      onClose={onClose}
    />
  );
}

export function WithdrawSheet({ entry, onClose }) {
  const { t } = useTranslation();
  const save = useEntryAction(entry.id, 'withdraw', {
    successMessage: t('production.entry.withdrawn'),
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      title={t('production.entry.withdrawTitle')}
      message={t('production.entry.withdrawMessage')}
      confirmLabel={t('production.entry.withdraw')}
      isDestructive
      save={save}
      onClose={onClose}
    />
  );
}

export function ReverseSheet({ entry, onClose }) {
  const { t } = useTranslation();
  // A reversed entry has no nextEffects, so the result shows the confirmed ones.
  const [confirmedEffects, setConfirmedEffects] = useState([]);
  const save = useEntryAction(entry.id, 'reverse');

  function submitReversal(values) {
    setConfirmedEffects(entry.nextEffects);
    save.submit(values);
  }

  if (save.result) {
    return (
      <ResultSheet
        icon={Undo2}
        title={t('common.reversed')}
        subtitle={joinParts(entry.workOrderNo, entry.cardName)}
        onClose={onClose}
      >
        <StockEffects
          title={t('production.effects.posted')}
          effects={confirmedEffects}
        />
      </ResultSheet>
    );
  }
  return (
    <ReasonSheet
      title={t('production.entry.reverseTitle')}
      confirmLabel={t('common.reverse')}
      isDestructive
      save={{ ...save, submit: submitReversal }}
      onClose={onClose}
    >
      <StockEffects
        title={t('production.effects.onReversal')}
        effects={entry.nextEffects}
      />
    </ReasonSheet>
  );
}
