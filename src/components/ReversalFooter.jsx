import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Footer } from './Footer';

/** The footer of a posted record whose only action is its reversal. */
export function ReversalFooter({ onPress }) {
  const { t } = useTranslation();
  return (
    <Footer>
      <Button
        fill
        variant="secondary"
        icon={Undo2}
        label={t('common.reverse')}
        onPress={onPress}
      />
    </Footer>
  );
}
