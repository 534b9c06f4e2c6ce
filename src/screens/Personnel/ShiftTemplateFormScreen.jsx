import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { TimeField } from '../../components/forms/DateField';
import { FormContent } from '../../components/forms/FormContent';
import { SwitchField } from '../../components/forms/SwitchField';
import { TextField } from '../../components/forms/TextField';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useSaveShiftTemplate } from '../../hooks/usePersonnel';
import { formatDuration } from '../../utils/dates';
import { joinParts } from '../../utils/format';
import { countTemplateMinutes, isOvernight } from './shiftTemplates';

const NEW_TEMPLATE = { name: '', start: '08:00', end: '16:00', active: true };

export function ShiftTemplateFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id, ...defaultValues } = route.params?.template ?? NEW_TEMPLATE;
  const form = useForm({ defaultValues });
  const { control } = form;
  const values = useWatch({ control });
  const save = useSaveShiftTemplate(id, {
    form,
    isPartial: Boolean(id),
    successMessage: t('common.saved'),
    onSuccess: () => navigation.goBack(),
  });
  const duration = formatDuration(countTemplateMinutes(values));
  return (
    <Screen
      title={t(id ? 'personnel.template.edit' : 'personnel.template.create')}
    >
      <FormContent form={form} save={save}>
        <Card>
          <TextField
            control={control}
            name="name"
            label={t('personnel.template.name')}
            placeholder={t('personnel.template.namePlaceholder')}
            isRequired
          />
          <Row align="flex-start">
            <TimeField
              fill
              control={control}
              name="start"
              label={t('personnel.template.start')}
              isRequired
            />
            <TimeField
              fill
              control={control}
              name="end"
              label={t('personnel.template.end')}
              isRequired
              validate={(end, { start }) =>
                end !== start || t('errors.empty_shift')
              }
            />
          </Row>
          <Notice
            title={joinParts(
              t('personnel.template.duration', { duration }),
              isOvernight(values) && t('personnel.template.endsNextDay'),
            )}
            description={id && t('personnel.template.editHint')}
          />
          {Boolean(id) && (
            <SwitchField
              control={control}
              name="active"
              label={t('common.active')}
              hint={t('personnel.template.activeHint')}
            />
          )}
        </Card>
      </FormContent>
    </Screen>
  );
}
