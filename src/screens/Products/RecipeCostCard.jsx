import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { useRecipeCost } from '../../hooks/usePlanning';
import { toBig } from '../../utils/decimals';
import { formatMoney, formatNumber, joinParts } from '../../utils/format';

/** A recipe's rolled-up material cost, and the margin against the sales price. */
export function RecipeCostCard({ recipe }) {
  const { t } = useTranslation();
  const cost = useRecipeCost(recipe.product.id).data;
  if (!cost) {
    return null;
  }
  const formatCost = amount =>
    amount ? formatMoney(amount) : t('products.unknownCost');
  const lineCosts = new Map(
    cost.lines.map(line => [line.componentId, line.cost]),
  );
  return (
    <Card>
      <AppText variant="label" color="textSecondary">
        {t('planning.unitCost')}
      </AppText>
      {recipe.lines.map(({ component }) => (
        <DetailRow
          key={component.id}
          label={component.name}
          value={formatCost(lineCosts.get(component.id))}
          color="textSecondary"
        />
      ))}
      <Divider />
      <DetailRow
        label={t('planning.materialCost')}
        value={formatCost(cost.materialCost)}
      />
      {cost.salesPrice !== null && (
        <DetailRow
          label={t('planning.margin')}
          value={joinParts(
            formatCost(cost.margin),
            cost.marginRate && `%${formatNumber(cost.marginRate)}`,
          )}
          color={cost.margin ? getMarginColor(cost.margin) : 'text'}
        />
      )}
    </Card>
  );
}

function getMarginColor(margin) {
  return toBig(margin).lt(0) ? 'danger' : 'success';
}
