import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { Field } from '../../components/forms/Field';
import { SwitchField } from '../../components/forms/SwitchField';
import { Notice } from '../../components/Notice';
import { ROLES } from '../../config/roles';
import { findRole } from '../../utils/permissions';
import { ModuleChecklist } from './ModuleChecklist';

/** Edits the form's modules, isAdmin and canApprove, by role preset or one by one. */
export function PermissionFields({ form }) {
  const { t } = useTranslation();
  const { control } = form;
  const [isAdmin, canApprove] = useWatch({
    control,
    name: ['isAdmin', 'canApprove'],
  });
  const { field, fieldState } = useController({
    control,
    name: 'modules',
    rules: {
      validate: (value, values) =>
        values.isAdmin || value.length > 0 || t('members.modulesRequired'),
    },
  });
  const modules = field.value;
  const selectedRole = findRole({ modules, isAdmin, canApprove });

  function selectRole(role) {
    form.setValue('isAdmin', role.isAdmin, { shouldDirty: true });
    form.setValue('canApprove', role.canApprove, { shouldDirty: true });
    field.onChange(role.modules);
  }

  function toggleModule(name) {
    const isGranted = !modules.includes(name);
    if (name === 'production') {
      form.setValue('canApprove', isGranted, { shouldDirty: true });
    }
    field.onChange(
      isGranted
        ? [...modules, name]
        : modules.filter(module => module !== name),
    );
  }

  return (
    <Card>
      <Field
        label={t('members.role')}
        hint={t('members.roleHint')}
        error={fieldState.error}
      >
        <ChipGroup role="radiogroup" aria-label={t('members.role')}>
          {ROLES.map(role => (
            <Chip
              key={role.name}
              label={t(`members.roles.${role.name}`)}
              isSelected={role === selectedRole}
              onPress={() => selectRole(role)}
            />
          ))}
        </ChipGroup>
      </Field>
      <Divider />
      {isAdmin ? (
        <Notice
          title={t('members.adminTitle')}
          description={t('members.adminHint')}
        />
      ) : (
        <Field label={t('members.modules')}>
          <ModuleChecklist modules={modules} onToggle={toggleModule} />
        </Field>
      )}
      {!isAdmin && modules.includes('production') && (
        <>
          <Divider />
          <SwitchField
            control={control}
            name="canApprove"
            label={t('members.canApprove')}
            hint={t('members.canApproveHint')}
          />
        </>
      )}
    </Card>
  );
}
