import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { HeaderButton } from '../../components/IconButton';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useDeleteDraft, usePostReceipt } from '../../hooks/useSales';
import { PostingSheet, ReceiptResultSheet } from './PostingSheets';
import { buildReceiptEffects } from './receiptEffects';

const REVERSIBLE_STATUSES = ['posted', 'partially_reversed'];

export function ReceiptFooter({ receipt }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id } = receipt;
  const [isConfirming, setIsConfirming] = useState(false);
  const post = usePostReceipt(id);

  function closeSheet() {
    setIsConfirming(false);
    post.reset();
  }

  return (
    <>
      {!receipt.posted && (
        <Footer>
          <Button
            fill
            variant="secondary"
            label={t('common.edit')}
            onPress={() => navigation.navigate('SalesDraftEdit', { id })}
          />
          <Button
            fill
            label={t('sales.post')}
            onPress={() => setIsConfirming(true)}
          />
        </Footer>
      )}
      {REVERSIBLE_STATUSES.includes(receipt.status) && (
        <Footer>
          <Button
            fill
            variant="secondary"
            icon={Undo2}
            label={t('sales.reverse')}
            onPress={() => navigation.navigate('SalesReversal', { id })}
          />
        </Footer>
      )}
      {isConfirming && !post.result && !receipt.posted && (
        <PostingSheet
          warehouseName={receipt.warehouseName}
          effects={buildReceiptEffects(receipt)}
          save={post}
          onClose={closeSheet}
        />
      )}
      {post.result && (
        <ReceiptResultSheet receipt={post.result} onClose={closeSheet} />
      )}
    </>
  );
}

export function DeleteDraftButton({ id }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const save = useDeleteDraft(id, {
    successMessage: t('sales.draftDeleted'),
    onSuccess: () => navigation.goBack(),
  });
  return (
    <>
      <HeaderButton
        icon={Trash}
        label={t('sales.deleteDraft')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('sales.deleteDraft')}
          message={t('sales.deleteMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          save={save}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
