import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { formatDate } from '../../utils/dates';
import { formatMoney, joinParts } from '../../utils/format';
import { formatBalance } from './balance';

const WITHOUT_SYMBOL = { symbol: '' };

export function LedgerRow({ row }) {
  const { t } = useTranslation();
  const getOpenHandler = useOpenRecord();
  const title = t(
    row.isReversal ? 'common.reversal' : `accounts.entryTypes.${row.type}`,
  );
  return (
    <ListRow
      title={
        <AppText variant="title" style={row.isReversed && styles.reversed}>
          {title}
        </AppText>
      }
      subtitle={joinParts(
        formatDate(row.date),
        row.refNo ?? row.note,
        row.isReversed && t('common.reversed'),
      )}
      trailing={
        <>
          {Boolean(row.amount) && (
            <AppText variant="title" color={getAmountColor(row)}>
              {formatMoney(row.amount, { ...WITHOUT_SYMBOL, signed: true })}
            </AppText>
          )}
          <AppText variant="caption">
            {formatBalance(row.balance, WITHOUT_SYMBOL)}
          </AppText>
        </>
      }
      onPress={getOpenHandler(row.refType, row.refId)}
    />
  );
}

function getAmountColor({ type, isReversal, isReversed }) {
  if (isReversal || isReversed) {
    return 'textSecondary';
  }
  return type === 'money_in' ? 'success' : 'text';
}

const styles = StyleSheet.create({
  reversed: { textDecorationLine: 'line-through' },
});
