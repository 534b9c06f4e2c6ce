import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { QuantityText } from '../../components/QuantityText';
import { Sheet } from '../../components/sheets/Sheet';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { toBig } from '../../utils/decimals';

/** The stock and the documents that add up to a product's shortage. */
export function CausesSheet({ requirement, onClose }) {
  const { t } = useTranslation();
  const getOpenHandler = useOpenRecord();
  const { product, stockQty, criticalLevel, flows, shortageQty } = requirement;
  const renderQty = (qty, props) => (
    <QuantityText qty={qty} unit={product.unit} {...props} />
  );
  return (
    <Sheet title={product.name} onClose={onClose}>
      <AppText color="textSecondary">{t('planning.causesHint')}</AppText>
      <RowGroup>
        <ListRow
          title={t('planning.inStock')}
          subtitle={product.code}
          trailing={renderQty(stockQty)}
          onPress={getOpenHandler('product', product.id)}
        />
        {flows.map(({ qty, refType, refId, refNo }, index) => {
          const isSupply = toBig(qty).gt(0);
          const openRecord = getOpenHandler(refType, refId);
          return (
            <ListRow
              key={index}
              title={refNo}
              titleColor={openRecord && 'info'}
              subtitle={t(
                `planning.${isSupply ? 'supply' : 'demand'}.${refType}`,
              )}
              trailing={renderQty(qty, {
                signed: true,
                color: isSupply ? 'success' : 'text',
              })}
              onPress={openRecord}
            />
          );
        })}
        {toBig(criticalLevel).gt(0) && (
          <ListRow
            title={t('planning.criticalLevel')}
            trailing={renderQty(toBig(criticalLevel).neg())}
          />
        )}
        <ListRow
          title={t('planning.shortage')}
          titleColor="danger"
          trailing={renderQty(shortageQty, { color: 'danger' })}
        />
      </RowGroup>
    </Sheet>
  );
}
