import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { VatRateField } from '../../components/forms/DecimalField';
import { FormContent } from '../../components/forms/FormContent';
import { SwitchField } from '../../components/forms/SwitchField';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useAccess } from '../../hooks/useAccess';
import { useUpdateCompany } from '../../hooks/useSession';
import { useShareFile } from '../../hooks/useShareFile';

export function CompanySettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { name, defaultVatRate, allowNegativeStock } = useAccess().company;
  const form = useForm({
    defaultValues: { name, defaultVatRate, allowNegativeStock },
  });
  const save = useUpdateCompany({
    form,
    isPartial: true,
    successMessage: t('common.saved'),
    onSuccess: () => navigation.goBack(),
  });
  const companyExport = useShareFile();
  return (
    <Screen title={t('profile.settings')}>
      <FormContent form={form} save={save}>
        <Card>
          <TextField
            control={form.control}
            name="name"
            label={t('auth.companyName')}
            isRequired
            autoCapitalize="words"
          />
          <VatRateField
            control={form.control}
            name="defaultVatRate"
            label={t('profile.defaultVatRate')}
            hint={t('profile.defaultVatRateHint')}
          />
          <Divider />
          <SwitchField
            control={form.control}
            name="allowNegativeStock"
            label={t('profile.allowNegativeStock')}
            hint={t('profile.allowNegativeStockHint')}
          />
        </Card>
        <Section title={t('profile.data')}>
          <Card>
            <AppText color="textSecondary">
              {t('profile.exportAllHint')}
            </AppText>
            <Button
              variant="secondary"
              icon={FileSpreadsheet}
              label={t('profile.exportAll')}
              isLoading={companyExport.isPending}
              onPress={() => companyExport.shareDownload('/exports/company')}
            />
          </Card>
        </Section>
      </FormContent>
    </Screen>
  );
}
