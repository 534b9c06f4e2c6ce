import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QuantityText } from '../../components/QuantityText';
import { useAccess } from '../../hooks/useAccess';
import { spacing } from '../../theme';
import { computeTotal } from '../../utils/decimals';
import { formatMoney, formatQuantity, joinParts } from '../../utils/format';
import { buildPurchaseLine, getSuggestionForm } from './suggestionForms';

const MAX_ROW_COUNT = 12;

/** One suggested document. Its button opens the prefilled form; a row opens its causes. */
export function SuggestionCard({ requirements, onShowCauses }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canApprove } = useAccess();
  const [{ method, isActive }] = requirements;
  const canConfirm = isActive && (method !== 'work_order' || canApprove);
  const hiddenCount = requirements.length - MAX_ROW_COUNT;
  return (
    <RowGroup>
      {method !== 'work_order' && <PartnerRow requirements={requirements} />}
      {requirements.slice(0, MAX_ROW_COUNT).map(requirement => (
        <ListRow
          key={requirement.productId}
          title={requirement.product.name}
          subtitle={joinParts(
            requirement.product.code,
            t('planning.stockQty', {
              qty: formatQuantity(
                requirement.stockQty,
                requirement.product.unit,
              ),
            }),
          )}
          trailing={
            <>
              <QuantityText
                qty={requirement.suggestedQty}
                unit={requirement.product.unit}
                color="danger"
              />
              <AppText variant="caption">{t('planning.shortage')}</AppText>
            </>
          }
          hasChevron
          onPress={() => onShowCauses(requirement)}
        />
      ))}
      {hiddenCount > 0 && (
        <ListRow
          title={t('planning.moreLines', { hiddenCount })}
          titleColor="textSecondary"
        />
      )}
      {(canConfirm || !isActive) && (
        <View style={styles.action}>
          {canConfirm ? (
            <Button
              variant="secondary"
              label={t(`planning.confirm.${method}`)}
              onPress={() =>
                navigation.navigate(...getSuggestionForm(requirements))
              }
            />
          ) : (
            <Notice tone="warning" title={t('planning.inactiveProduct')} />
          )}
        </View>
      )}
    </RowGroup>
  );
}

function PartnerRow({ requirements }) {
  const { t } = useTranslation();
  const [{ lastPurchase, lastSubcontract, sentQty }] = requirements;
  if (lastSubcontract) {
    const { accountName, sentProduct } = lastSubcontract;
    const qty = formatQuantity(sentQty, sentProduct.unit);
    return (
      <ListRow
        title={accountName}
        titleColor="brand"
        subtitle={t('planning.goodsToSend', { name: sentProduct.name, qty })}
      />
    );
  }
  if (!lastPurchase) {
    return (
      <ListRow
        title={t('planning.noSupplier')}
        titleColor="brand"
        subtitle={t('planning.noSupplierHint')}
      />
    );
  }
  return (
    <ListRow
      title={lastPurchase.accountName}
      titleColor="brand"
      subtitle={t('planning.atLastPrice')}
      trailing={
        <AppText variant="heading">
          {formatMoney(computeTotal(requirements.map(buildPurchaseLine)))}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({ action: { padding: spacing.lg } });
