import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { QrCode } from '../../components/QrCode';
import { QrSheet } from '../../components/scan/QrSheet';
import { useShareFile } from '../../hooks/useShareFile';

export function ProductQrSheet({ product, onClose }) {
  return (
    <QrSheet
      title={product.name}
      subtitle={product.code}
      value={product.qrValue}
      onClose={onClose}
    />
  );
}

/** The product's QR code, to share as an image or print as a label. */
export function ProductQrCard({ product }) {
  const { t } = useTranslation();
  const { shareDownload, isPending } = useShareFile();
  const [isSharing, setIsSharing] = useState(false);
  return (
    <Card>
      <Row gap="xl">
        <QrCode value={product.qrValue} />
        <Column fill gap="none" align="flex-start">
          <Button
            variant="text"
            icon={Share2}
            label={t('products.shareQr')}
            onPress={() => setIsSharing(true)}
          />
          <Button
            variant="text"
            icon={Printer}
            label={t('common.printLabel')}
            isLoading={isPending}
            onPress={() =>
              shareDownload('/documents/product-labels', {
                productId: product.id,
              })
            }
          />
        </Column>
      </Row>
      {isSharing && (
        <ProductQrSheet product={product} onClose={() => setIsSharing(false)} />
      )}
    </Card>
  );
}
