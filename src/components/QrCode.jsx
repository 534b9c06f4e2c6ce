import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors } from '../theme';

export function QrCode({ value, size = 96, ...props }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('common.qrCode')}>
      <QRCode value={value} size={size} color={colors.brand} {...props} />
    </View>
  );
}
