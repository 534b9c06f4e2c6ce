import Share2 from 'lucide-react-native/icons/share-2';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useShareContent } from '../../hooks/useShareFile';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column } from '../Layout';
import { QrCode } from '../QrCode';
import { Sheet } from '../sheets/Sheet';

const QR_SIZE = 264;
const QUIET_ZONE = 28;

/** Shows a record's QR code, and shares it as a PNG image. */
export function QrSheet({ title, subtitle, value, onClose }) {
  const { t } = useTranslation();
  const shareContent = useShareContent();
  const svg = useRef(null);

  function shareImage() {
    svg.current.toDataURL(base64 =>
      shareContent({
        name: `${title}-QR.png`,
        type: 'image/png',
        // iOS breaks the text into lines.
        base64: base64.replace(/\s/g, ''),
      }),
    );
  }

  return (
    <Sheet
      title={t('common.qrCode')}
      onClose={onClose}
      footer={
        <Button
          fill
          icon={Share2}
          label={t('documents.shareImage')}
          onPress={shareImage}
        />
      }
    >
      <Column gap="none" align="center">
        <QrCode
          value={value}
          size={QR_SIZE}
          quietZone={QUIET_ZONE}
          getRef={element => {
            svg.current = element;
          }}
        />
        <AppText variant="heading" align="center">
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText color="textSecondary" align="center">
            {subtitle}
          </AppText>
        )}
      </Column>
    </Sheet>
  );
}
