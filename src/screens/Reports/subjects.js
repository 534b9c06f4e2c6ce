import { t } from 'i18next';
import { formatDuration } from '../../utils/dates';
import {
  formatMoney,
  formatNumber,
  formatQuantity,
  joinParts,
} from '../../utils/format';

/**
 * What each report shows. measure is the figure that is charted and ranked;
 * rankings are the groupings of its table; highlights stand beside its total.
 */
export const SUBJECTS = {
  production: {
    measure: 'qty',
    chartGrouping: 'day',
    rankings: ['product', 'machine', 'scrap_reason'],
    highlights: ['scrapQty', 'scrapRate', 'scrapCost'],
  },
  purchasing: {
    measure: 'amount',
    chartGrouping: 'day',
    rankings: ['supplier', 'product'],
    highlights: [],
  },
  sales: {
    measure: 'amount',
    chartGrouping: 'day',
    rankings: ['customer', 'product'],
    highlights: ['margin', 'marginRate'],
  },
  machines: {
    measure: 'downtimeMinutes',
    chartGrouping: 'day',
    rankings: ['machine'],
    highlights: ['faultCount', 'meanRepairMinutes'],
  },
  stock: {
    measure: 'amount',
    chartGrouping: 'warehouse',
    rankings: ['warehouse', 'category', 'product'],
    highlights: [],
  },
};

const COST_FIGURES = ['amount', 'margin', 'scrapCost'];
const CAPTION_FIGURES = [
  'scrapRate',
  'margin',
  'marginRate',
  'faultCount',
  'meanRepairMinutes',
];

export function getMeasure({ subject, groupBy }) {
  return groupBy === 'scrap_reason' ? 'scrapQty' : SUBJECTS[subject].measure;
}

/** Formats the figure called name of a group, a record or a total. */
export function formatFigure(figures, name) {
  const value = figures[name];
  if (value === null) {
    const isUnknown =
      COST_FIGURES.includes(name) && figures.unknownCostCount > 0;
    return isUnknown ? t('reports.unknown') : '–';
  }
  if (COST_FIGURES.includes(name)) {
    return formatMoney(value);
  }
  if (name.endsWith('Rate')) {
    return `%${formatNumber(value)}`;
  }
  if (name.endsWith('Minutes')) {
    return formatDuration(value);
  }
  return name === 'faultCount'
    ? formatNumber(value)
    : formatQuantity(value, figures.unit);
}

/** Returns the caption of a row's other figures, beside its measure. */
export function describeFigures(figures, measure) {
  const names = measure === 'scrapQty' ? ['scrapCost'] : CAPTION_FIGURES;
  return joinParts(
    measure === 'amount' && figures.qty && formatFigure(figures, 'qty'),
    ...names
      .filter(name => Number(figures[name]))
      .map(name =>
        t(`reports.captions.${name}`, { value: formatFigure(figures, name) }),
      ),
    figures.unknownCostCount > 0 &&
      measure !== 'qty' &&
      t('reports.missingCost'),
  );
}

export function getGroupLabel(groupBy, { key, name }) {
  if (key === 'none') {
    return t(
      groupBy === 'warehouse'
        ? 'reports.atSubcontractor'
        : 'reports.unspecified',
    );
  }
  return groupBy === 'scrap_reason'
    ? t(`production.scrapReasons.${key}`)
    : (name ?? key);
}
