import { t } from 'i18next';
import { toBig } from '../../utils/decimals';
import { formatMoney } from '../../utils/format';

/** Returns the StatusChip props that say who owes whom. */
export function getBalanceStatus(balance) {
  if (toBig(balance).eq(0)) {
    return { label: t('accounts.settled'), tone: 'neutral' };
  }
  return toBig(balance).gt(0)
    ? { label: t('accounts.owesUs'), tone: 'info' }
    : { label: t('accounts.weOwe'), tone: 'warning' };
}

/** ₺57.000,00 (B) for a debit balance, ₺9.687,58 (A) for a credit balance. */
export function formatBalance(balance, options) {
  const amount = formatMoney(toBig(balance).abs(), options);
  if (toBig(balance).eq(0)) {
    return amount;
  }
  const key = toBig(balance).gt(0) ? 'debitBalance' : 'creditBalance';
  return t(`accounts.${key}`, { amount });
}

/** Returns the effects of posting the signed amount to an account with previousBalance. */
export function listLedgerEffects(previousBalance, amount) {
  return [
    {
      label: t('accounts.previousBalance'),
      value: formatBalance(previousBalance),
    },
    {
      label: t(toBig(amount).lt(0) ? 'accounts.credit' : 'accounts.debit'),
      value: formatMoney(toBig(amount).abs()),
    },
    {
      label: t('accounts.newBalance'),
      value: formatBalance(toBig(previousBalance).plus(amount)),
      color: 'info',
    },
  ];
}
