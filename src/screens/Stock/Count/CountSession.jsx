import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Footer } from '../../../components/Footer';
import { HeaderButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { Sheet } from '../../../components/sheets/Sheet';
import { TabBar } from '../../../components/TabBar';
import { usePostStockCount } from '../../../hooks/useStockCount';
import { DocumentResultSheet } from '../DocumentResultSheet';
import { CountEntry } from './CountEntry';
import { CountProductList } from './CountProductList';
import { CountReview } from './CountReview';
import { CountScanner } from './CountScanner';

/** Counting one warehouse: its products, the review of the differences, and the posting. */
export function CountSession({ draft, saveDraft }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState('products');
  const [product, setProduct] = useState(null);
  const [isScanning, setIsScanning] = useState(false);
  const save = usePostStockCount(draft, saveDraft);
  const hasLines = draft.lines.length > 0;
  const canPost =
    hasLines && draft.lines.every(line => line.countedQty !== null);
  const tabs = [
    { value: 'products', label: t('stock.count.productsTab') },
    {
      value: 'review',
      label: t('stock.count.reviewTab'),
      count: draft.lines.length,
    },
  ];

  // A line changed during the posting would be removed with the posted draft.
  const selectProduct = selection => !save.isPending && setProduct(selection);

  return (
    <Screen
      title={t('stock.documentTypes.count')}
      subtitle={draft.warehouse.name}
      actions={hasLines && <DiscardButton onDiscard={() => saveDraft(null)} />}
      tabBar={<TabBar tabs={tabs} value={tab} onChange={setTab} />}
    >
      {tab === 'products' ? (
        <>
          <CountProductList draft={draft} onSelect={selectProduct} />
          <Footer>
            {hasLines && (
              <Button
                fill
                variant="secondary"
                label={t('stock.count.review')}
                onPress={() => setTab('review')}
              />
            )}
            <Button
              fill
              icon={ScanLine}
              label={t('stock.count.scan')}
              disabled={save.isPending}
              onPress={() => setIsScanning(true)}
            />
          </Footer>
        </>
      ) : (
        <>
          <CountReview
            draft={draft}
            onSelect={selectProduct}
            onShowProducts={() => setTab('products')}
          />
          <Footer>
            <Button
              fill
              label={t('stock.count.submit')}
              disabled={!canPost}
              isLoading={save.isPending}
              onPress={save.submit}
            />
          </Footer>
        </>
      )}
      {product && (
        <Sheet
          title={t('stock.documentTypes.count')}
          onClose={() => setProduct(null)}
        >
          <CountEntry
            product={product}
            draft={draft}
            saveDraft={saveDraft}
            onClose={() => setProduct(null)}
          />
        </Sheet>
      )}
      {isScanning && (
        <CountScanner
          draft={draft}
          saveDraft={saveDraft}
          onClose={() => setIsScanning(false)}
        />
      )}
      {save.result && <DocumentResultSheet document={save.result} />}
    </Screen>
  );
}

function DiscardButton({ onDiscard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <HeaderButton
        icon={Trash}
        label={t('stock.count.discard')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('stock.count.discard')}
          message={t('stock.count.discardMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => {
            onDiscard();
            navigation.goBack();
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
