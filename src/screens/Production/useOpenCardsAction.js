import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';

/** Returns the action of an empty list of entries: entries are created on a card. */
export function useOpenCardsAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('production.card.openList'),
    icon: Layers,
    onPress: () => navigation.navigate('Production', { tab: 'cards' }),
  };
}
