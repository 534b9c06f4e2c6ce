import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { CardHeader } from '../../components/DocumentCard';
import { Footer } from '../../components/Footer';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { HeaderMenu } from '../../components/sheets/MenuSheet';
import { useAccess } from '../../hooks/useAccess';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useApproveEntry, useEntry } from '../../hooks/useProduction';
import { formatTimestamp } from '../../utils/dates';
import { joinParts } from '../../utils/format';
import { EntryFigures } from './EntryFigures';
import {
  ApprovalResultSheet,
  RejectSheet,
  ReverseSheet,
  WithdrawSheet,
} from './EntrySheets';
import { getEntryStatus } from './presentation';
import { ReviewButtons } from './ReviewButtons';
import { ApprovalEffects, StockEffects } from './StockEffects';

export function ProductionEntryScreen({ route }) {
  const { t } = useTranslation();
  const query = useEntry(route.params.id);
  return (
    <Screen
      title={t('production.entry.title')}
      subtitle={query.data?.workOrderNo}
      actions={query.data && <WithdrawMenu entry={query.data} />}
    >
      <QueryContent query={query}>
        {entry => (
          <>
            <ScrollContent isRefreshable>
              <EntrySummary entry={entry} />
              <EntryDetails entry={entry} />
            </ScrollContent>
            <EntryActions entry={entry} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function isWithdrawable(entry, member) {
  return entry.status === 'pending' && entry.memberId === member.id;
}

/** An approver's footer is taken by the review buttons, so they withdraw from the menu. */
function WithdrawMenu({ entry }) {
  const { t } = useTranslation();
  const { canApprove, member } = useAccess();
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const action = {
    label: t('production.entry.withdraw'),
    icon: Undo2,
    isDestructive: true,
    onPress: () => setIsWithdrawing(true),
  };
  return (
    <>
      {canApprove && isWithdrawable(entry, member) && (
        <HeaderMenu actions={[action]} />
      )}
      {isWithdrawing && (
        <WithdrawSheet entry={entry} onClose={() => setIsWithdrawing(false)} />
      )}
    </>
  );
}

function EntrySummary({ entry }) {
  const { t } = useTranslation();
  const { product, status } = entry;
  return (
    <Card>
      <CardHeader
        title={product.name}
        subtitle={joinParts(product.code, t(`units.${product.unit}`))}
        status={getEntryStatus(entry)}
      />
      <EntryFigures entry={entry} />
      {status === 'pending' && <ApprovalEffects entry={entry} />}
      {status === 'approved' && (
        <StockEffects
          title={t('production.effects.posted')}
          effects={entry.postedEffects}
        />
      )}
      {status === 'rejected' && (
        <Notice
          tone="danger"
          title={t('production.entry.rejectReason')}
          description={entry.rejectReason}
        />
      )}
      {status === 'reversed' && (
        <Notice
          tone="warning"
          title={t('production.entry.reversalReason')}
          description={entry.reversalReason}
        />
      )}
    </Card>
  );
}

function EntryDetails({ entry }) {
  const { t } = useTranslation();
  const getOpenHandler = useOpenRecord();
  const { machine } = entry;
  return (
    <Card>
      <DetailRow
        label={t('production.workOrder.title')}
        value={entry.workOrderNo}
        onPress={getOpenHandler('work_order', entry.workOrderId)}
      />
      <DetailRow
        label={t('production.entry.operator')}
        value={entry.operatorName}
      />
      <DetailRow
        label={t('production.entry.operation')}
        value={entry.cardName}
        onPress={getOpenHandler('operation_card', entry.cardId)}
      />
      <DetailRow
        label={t('production.entry.submittedAt')}
        value={formatTimestamp(entry.createdAt)}
      />
      {machine && (
        <DetailRow
          label={t('pickers.machine')}
          value={joinParts(machine.code, machine.name)}
          onPress={getOpenHandler('machine', machine.id)}
        />
      )}
      {Boolean(entry.scrapReason) && (
        <DetailRow
          label={t('production.entry.scrapReason')}
          value={t(`production.scrapReasons.${entry.scrapReason}`)}
        />
      )}
      {Boolean(entry.reviewedAt) && (
        <>
          <DetailRow
            label={t(
              entry.approvedBy
                ? 'production.entry.approver'
                : 'production.entry.rejecter',
            )}
            value={entry.reviewerName}
          />
          <DetailRow
            label={t('production.entry.reviewedAt')}
            value={formatTimestamp(entry.reviewedAt)}
          />
        </>
      )}
    </Card>
  );
}

function EntryActions({ entry }) {
  const { t } = useTranslation();
  const { canApprove, member } = useAccess();
  const approval = useApproveEntry();
  const [openSheet, setOpenSheet] = useState(null);
  const sheetProps = { entry, onClose: () => setOpenSheet(null) };
  const isPending = entry.status === 'pending';

  return (
    <>
      {isWithdrawable(entry, member) && !canApprove && (
        <Footer>
          <Button
            fill
            variant="secondary"
            label={t('production.entry.withdraw')}
            onPress={() => setOpenSheet('withdraw')}
          />
        </Footer>
      )}
      {isPending && canApprove && (
        <Footer>
          <ReviewButtons
            entry={entry}
            isApproving={approval.isPending}
            onApprove={() => approval.submit(entry.id)}
            onReject={() => setOpenSheet('reject')}
          />
        </Footer>
      )}
      {entry.status === 'approved' && canApprove && (
        <Footer>
          <Button
            fill
            variant="secondary"
            label={t('common.reverse')}
            onPress={() => setOpenSheet('reverse')}
          />
        </Footer>
      )}
      {openSheet === 'withdraw' && <WithdrawSheet {...sheetProps} />}
      {openSheet === 'reject' && <RejectSheet {...sheetProps} />}
      {openSheet === 'reverse' && <ReverseSheet {...sheetProps} />}
      {approval.result && (
        <ApprovalResultSheet entry={approval.result} onClose={approval.reset} />
      )}
    </>
  );
}
