import { t } from 'i18next';
import { formatMoney, formatNumber } from '../../utils/format';

export function buildCountEffects(report) {
  return [
    {
      label: t('imports.created'),
      value: formatNumber(report.createdCount),
      color: 'success',
    },
    { label: t('imports.updated'), value: formatNumber(report.updatedCount) },
  ];
}

/** Returns what the import posts to stock or accounts, for EffectList. */
export function buildOpeningEffects(kind, report) {
  if (report.openingCount === 0) {
    return [];
  }
  if (kind === 'products') {
    const productCount = formatNumber(report.openingCount);
    return [
      {
        label: t('imports.openingStock', { name: report.warehouseName }),
        value: t('imports.productCount', { productCount }),
      },
    ];
  }
  return [
    {
      label: t('imports.receivableTotal'),
      value: formatMoney(report.receivableTotal),
    },
    {
      label: t('imports.payableTotal'),
      value: formatMoney(report.payableTotal),
    },
  ];
}
