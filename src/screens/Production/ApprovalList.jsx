import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Touchable } from '../../components/Touchable';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useApproveEntry, useEntries } from '../../hooks/useProduction';
import { formatAge } from '../../utils/dates';
import { joinParts } from '../../utils/format';
import { EntryFigures } from './EntryFigures';
import { ApprovalResultSheet, RejectSheet } from './EntrySheets';
import { ReviewButtons } from './ReviewButtons';
import { ApprovalEffects } from './StockEffects';
import { useOpenCardsAction } from './useOpenCardsAction';

export function ApprovalList() {
  const query = useEntries({ status: 'pending' });
  // The list owns the save and the sheets, since a settled entry's card unmounts.
  const approval = useApproveEntry();
  const [approvingId, setApprovingId] = useState(null);
  const [rejectedEntry, setRejectedEntry] = useState(null);

  function approveEntry(entry) {
    if (!approval.isPending) {
      setApprovingId(entry.id);
      approval.submit(entry.id);
    }
  }

  return (
    <>
      <PendingEntryList
        query={query}
        variant="cards"
        renderItem={entry => (
          <ApprovalCard
            entry={entry}
            isApproving={approval.isPending && entry.id === approvingId}
            onApprove={() => approveEntry(entry)}
            onReject={() => setRejectedEntry(entry)}
          />
        )}
      />
      {approval.result && (
        <ApprovalResultSheet entry={approval.result} onClose={approval.reset} />
      )}
      {rejectedEntry && (
        <RejectSheet
          entry={rejectedEntry}
          onClose={() => setRejectedEntry(null)}
        />
      )}
    </>
  );
}

export function PendingEntryList(props) {
  const { t } = useTranslation();
  const openCardsAction = useOpenCardsAction();
  return (
    <PagedList
      emptyState={{
        icon: CheckCheck,
        title: t('production.approvals.emptyTitle'),
        hint: t('production.approvals.emptyHint'),
        action: openCardsAction,
      }}
      {...props}
    />
  );
}

function ApprovalCard({ entry, ...buttonProps }) {
  const getOpenHandler = useOpenRecord();
  return (
    <Card>
      <Touchable
        role="link"
        onPress={getOpenHandler('production_entry', entry.id)}
      >
        <Column>
          <Column gap="none">
            <Row align="flex-start">
              <Column fill>
                <AppText variant="title">{entry.product.name}</AppText>
              </Column>
              <AppText variant="caption">{formatAge(entry.createdAt)}</AppText>
            </Row>
            <AppText variant="caption">
              {joinParts(entry.cardName, entry.workOrderNo, entry.operatorName)}
            </AppText>
          </Column>
          <EntryFigures entry={entry} />
        </Column>
      </Touchable>
      <ApprovalEffects entry={entry} />
      <Row>
        <ReviewButtons entry={entry} {...buttonProps} />
      </Row>
    </Card>
  );
}
