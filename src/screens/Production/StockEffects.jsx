import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Card';
import { buildStockEffect, EffectList } from '../../components/EffectList';
import { Column } from '../../components/Layout';
import { ShortfallNotice } from '../../components/Notice';
import { useAccess } from '../../hooks/useAccess';
import { toBig } from '../../utils/decimals';

/** The API's stock effects under a title, with a warning for each balance that is too low. */
export function StockEffects({ title, effects }) {
  const { t } = useTranslation();
  if (effects.length === 0) {
    return (
      <Panel>
        <AppText variant="caption">{t('production.effects.none')}</AppText>
      </Panel>
    );
  }
  const shortfalls = effects.filter(isShort).map(toShortfall);
  return (
    <>
      <EffectList
        title={title}
        effects={effects.map(({ product, qty }) =>
          buildStockEffect(product.name, qty, product.unit),
        )}
      />
      {shortfalls.length > 0 && (
        <ShortfallNotice
          error={{ code: 'insufficient_stock', details: { shortfalls } }}
        />
      )}
    </>
  );
}

/** What approving a pending entry will do to stock. */
export function ApprovalEffects({ entry }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <StockEffects
        title={t('production.effects.onApproval')}
        effects={entry.nextEffects}
      />
      {!entry.isLastCard && (
        <AppText variant="caption">
          {t('production.effects.outputLater')}
        </AppText>
      )}
    </Column>
  );
}

/** Whether the server would refuse to post effects, for lack of stock. */
export function useIsBlocked(effects = []) {
  const { company } = useAccess();
  return !company.allowNegativeStock && effects.some(isShort);
}

function isShort({ qty, availableQty }) {
  return availableQty !== null && toBig(availableQty).plus(qty).lt(0);
}

function toShortfall({ product, warehouseName, qty, availableQty }) {
  return {
    productName: product.name,
    unit: product.unit,
    warehouseName,
    requiredQty: toBig(qty).abs(),
    availableQty,
  };
}
