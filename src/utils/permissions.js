import { t } from 'i18next';
import { MODULES } from '../config/modules';
import { ROLES } from '../config/roles';

/** Returns the preset that equals permissions, { modules, isAdmin, canApprove }, if any. */
export function findRole({ modules, isAdmin, canApprove }) {
  const isApprover = canApprove && modules.includes('production');
  return ROLES.find(role =>
    isAdmin || role.isAdmin
      ? role.isAdmin === isAdmin
      : role.canApprove === isApprover &&
        role.modules.length === modules.length &&
        role.modules.every(module => modules.includes(module)),
  );
}

/** "Stok, Satın Alma, Fason" */
export function describeModules({ modules, isAdmin }) {
  if (isAdmin) {
    return t('members.allModules');
  }
  const labels = MODULES.filter(({ name }) => modules.includes(name)).map(
    ({ name }) => t(`modules.${name}`),
  );
  return labels.join(', ') || t('members.noModules');
}

/** The name of the matching preset, or else the list of modules. */
export function describeRole(permissions) {
  const role = findRole(permissions);
  return role ? t(`members.roles.${role.name}`) : describeModules(permissions);
}
