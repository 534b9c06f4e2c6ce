/** The presets of the invite form. A role is not stored: it is read back from the permissions. */
export const ROLES = [
  { name: 'supervisor', modules: ['production', 'reports'], canApprove: true },
  { name: 'operator', modules: ['production'] },
  { name: 'warehouse', modules: ['stock', 'purchasing', 'subcontracting'] },
  { name: 'sales', modules: ['purchasing', 'orders', 'sales', 'accounts'] },
  { name: 'planner', modules: ['personnel'] },
  { name: 'admin', modules: [], isAdmin: true },
].map(role => ({ isAdmin: false, canApprove: false, ...role }));
