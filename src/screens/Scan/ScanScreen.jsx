import { useIsFocused } from '@react-navigation/native';
import { Scanner } from '../../components/scan/Scanner';
import { useOpenScanned } from '../../hooks/useOpenScanned';

export function ScanScreen({ navigation }) {
  const isFocused = useIsFocused();
  const openHandlers = useOpenScanned();
  return (
    <Scanner
      isActive={isFocused}
      onClose={navigation.goBack}
      {...openHandlers}
    />
  );
}
