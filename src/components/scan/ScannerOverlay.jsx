import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Overlay } from '../sheets/Overlay';
import { Scanner } from './Scanner';

/** A Scanner over the current screen, open while it is mounted. children go in its panel. */
export function ScannerOverlay(props) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  return (
    <Overlay label={t('scan.title')} onClose={props.onClose}>
      <Scanner isLookup isActive={isFocused} {...props} />
    </Overlay>
  );
}
