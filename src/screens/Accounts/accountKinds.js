import { t } from 'i18next';

const ACCOUNT_KINDS = ['customer', 'supplier', 'subcontractor'];

export function listKindOptions() {
  return ACCOUNT_KINDS.map(value => ({
    value,
    label: t(`accountKinds.${value}`),
  }));
}
