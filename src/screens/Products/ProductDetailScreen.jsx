import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, RowGroup } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Footer } from '../../components/Footer';
import { HeaderButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { QrCode } from '../../components/QrCode';
import { QuantityText } from '../../components/QuantityText';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { StatusChip } from '../../components/StatusChip';
import { useAccess } from '../../hooks/useAccess';
import { useProductOverview } from '../../hooks/useProducts';
import { toBig } from '../../utils/decimals';
import { formatMoney, formatQuantity, joinParts } from '../../utils/format';
import { MovementRow } from '../Stock/MovementRow';
import { ProductQrSheet } from './ProductQr';
import { ProjectionPanel } from './ProjectionPanel';
import { RecipeSection } from './RecipeSection';

// The characters that fit beside the QR code at 360 dp in the largest size.
const MAX_FIGURE_LENGTH = 8;

/** Shared by the products, stock and production modules; each sees only its own parts. */
export function ProductDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useProductOverview(route.params.id);
  const product = query.data?.product;
  return (
    <Screen
      title={product?.name ?? t('products.product')}
      subtitle={
        product && joinParts(product.code, t(`productTypes.${product.type}`))
      }
      actions={product && <DetailActions product={product} />}
    >
      <QueryContent query={query}>
        {overview => <DetailContent overview={overview} />}
      </QueryContent>
    </Screen>
  );
}

function DetailActions({ product }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasModule } = useAccess();
  const [isSharing, setIsSharing] = useState(false);
  return (
    <>
      <HeaderButton
        icon={Share2}
        label={t('products.shareQr')}
        onPress={() => setIsSharing(true)}
      />
      {hasModule('products') && (
        <HeaderButton
          icon={Pencil}
          label={t('products.edit')}
          onPress={() => navigation.navigate('ProductForm', { id: product.id })}
        />
      )}
      {isSharing && (
        <ProductQrSheet product={product} onClose={() => setIsSharing(false)} />
      )}
    </>
  );
}

function DetailContent({ overview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasModule } = useAccess();
  const { product, warehouses, recentMovements = [] } = overview;
  const formParams = { product, balances: warehouses };
  return (
    <>
      <ScrollContent isRefreshable>
        <TotalStockCard product={product} />
        <BalanceSection overview={overview} />
        {recentMovements.length > 0 && (
          <Section
            title={t('products.recentMovements')}
            action={{
              label: t('common.all'),
              onPress: () =>
                navigation.push('Stock', { tab: 'movements', product }),
            }}
          >
            <RowGroup>
              {recentMovements.map(movement => (
                <MovementRow key={movement.id} movement={movement} />
              ))}
            </RowGroup>
          </Section>
        )}
        {product.type !== 'raw' && hasModule('products', 'production') && (
          <RecipeSection product={product} />
        )}
        <FactSection overview={overview} />
      </ScrollContent>
      {hasModule('stock') && (
        <Footer>
          <Button
            fill
            variant="secondary"
            label={t('stock.adjustment.short')}
            onPress={() => navigation.navigate('StockAdjustment', formParams)}
          />
          <Button
            fill
            label={t('stock.documentTypes.transfer')}
            onPress={() => navigation.navigate('StockTransfer', formParams)}
          />
        </Footer>
      )}
    </>
  );
}

function TotalStockCard({ product }) {
  const { t } = useTranslation();
  const { totalQty, criticalLevel, isCritical, unit } = product;
  return (
    <Card>
      <Row wrap style={styles.summary}>
        <Column gap="xs" align="flex-start" style={styles.total}>
          <AppText variant="caption">{t('products.totalStock')}</AppText>
          <QuantityText
            variant={totalQty.length > MAX_FIGURE_LENGTH ? 'display' : 'figure'}
            qty={totalQty}
            unit={unit}
            color={isCritical ? 'danger' : 'text'}
          />
          {criticalLevel !== null && (
            <StatusChip
              label={t('stock.criticalLevel', {
                qty: formatQuantity(criticalLevel, unit),
              })}
              tone={isCritical ? 'danger' : 'neutral'}
            />
          )}
          {!product.active && <StatusChip label={t('common.inactive')} />}
        </Column>
        <QrCode value={product.qrValue} size={88} />
      </Row>
      <ProjectionPanel product={product} />
    </Card>
  );
}

function BalanceSection({ overview }) {
  const { t } = useTranslation();
  const { product, warehouses, atSubcontractorQty } = overview;
  return (
    <Section title={t('modules.warehouses')}>
      <RowGroup>
        {warehouses.length === 0 && (
          <ListRow title={t('products.noStock')} titleColor="textSecondary" />
        )}
        {warehouses.map(({ warehouseId, warehouseName, qty }) => (
          <ListRow
            key={warehouseId}
            title={warehouseName}
            trailing={<QuantityText qty={qty} unit={product.unit} />}
          />
        ))}
        {toBig(atSubcontractorQty).gt(0) && (
          <ListRow
            title={t('products.atSubcontractor')}
            subtitle={t('products.atSubcontractorHint')}
            trailing={
              <QuantityText qty={atSubcontractorQty} unit={product.unit} />
            }
          />
        )}
      </RowGroup>
    </Section>
  );
}

/** The server omits the price and the cost for members who may not see them. */
function FactSection({ overview: { product, averageCost } }) {
  const { t } = useTranslation();
  return (
    <Section title={t('products.details')}>
      <Card>
        <DetailRow label={t('pickers.productName')} value={product.name} />
        <DetailRow label={t('pickers.productCode')} value={product.code} />
        {Boolean(product.category) && (
          <DetailRow label={t('products.category')} value={product.category} />
        )}
        {Boolean(product.salesPrice) && (
          <DetailRow
            label={t('products.salesPrice')}
            value={formatMoney(product.salesPrice)}
          />
        )}
        {averageCost !== undefined && (
          <DetailRow
            label={t('products.averageCost')}
            value={
              averageCost === null
                ? t('products.unknownCost')
                : formatMoney(averageCost)
            }
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'space-between' },
  total: { maxWidth: '100%' },
});
