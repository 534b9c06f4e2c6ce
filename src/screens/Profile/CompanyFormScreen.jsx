import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FormContent } from '../../components/forms/FormContent';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAccess } from '../../hooks/useAccess';
import { useCreateCompany } from '../../hooks/useSession';
import { CompanyFields, useCompanyForm } from '../Auth/CompanyFields';

export function CompanyFormScreen() {
  const { t } = useTranslation();
  const { member } = useAccess();
  const form = useCompanyForm(member.name);
  const save = useCreateCompany({ form });
  return (
    <Screen title={t('profile.createCompany')}>
      <FormContent
        form={form}
        save={save}
        submitLabel={t('auth.createCompany')}
      >
        <Card>
          <CompanyFields form={form} onSubmit={save.submit} />
        </Card>
        <Notice title={t('profile.createCompanyHint')} />
      </FormContent>
    </Screen>
  );
}
