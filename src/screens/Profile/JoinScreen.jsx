import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useAccess } from '../../hooks/useAccess';
import { JoinForm } from '../Auth/JoinForm';

/** An invite to a further company. */
export function JoinScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { member } = useAccess();
  return (
    <Screen title={t('auth.joinTitle')}>
      <ScrollContent>
        <Card>
          <JoinForm
            invite={route.params.invite}
            memberName={member.name}
            onDecline={() => navigation.goBack()}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
