import { useNavigation } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';
import { HeaderButton } from '../../components/IconButton';
import { useAccess } from '../../hooks/useAccess';

/** The header button that opens the suggestions, for members who can act on one. */
export function PlanningButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canApprove, hasModule } = useAccess();
  return canApprove || hasModule('purchasing', 'subcontracting') ? (
    <HeaderButton
      icon={Lightbulb}
      label={t('planning.suggestions')}
      onPress={() => navigation.navigate('Planning')}
    />
  ) : null;
}
