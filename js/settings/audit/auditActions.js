/** The server's audit actions, grouped as the screen filters them. A mutation's action is its type. */
export const AUDIT_CATEGORIES = {
  changes: {
    icon: 'pencil-outline',
    tone: 'primary',
    actions: `savePatient deletePatient restorePatient saveEvaluation deleteEvaluation saveScan deleteScan saveOrder
      deleteOrder submitOrder withdrawOrder advanceOrder holdOrder resumeOrder cancelOrder returnOrder
      updateFabrication addOrderScan scheduleDelivery saveDelivery completeDelivery failDelivery cancelDelivery
      deliverOrder addComment addAttachment deleteAttachment upload saveCatalogItem savePreset deletePreset
      saveFabricator`.split(/\s+/),
  },
  access: {icon: 'tray-arrow-down', tone: 'fabrication', actions: ['download', 'print', 'export', 'read']},
  team: {
    icon: 'account-group-outline',
    tone: 'info',
    actions: `createClinic updateClinic closeClinic replaceInviteCode inviteMember requestMembership leaveClinic
      approveMember changeRole removeMember deleteAccount linkLab unlinkLab`.split(/\s+/),
  },
  signIns: {
    icon: 'key-outline',
    tone: 'neutral',
    actions: [
      'signIn',
      'failSignIn',
      'signOut',
      'revokeSession',
      'reuseRefreshToken',
      'changePassword',
      'resetPassword',
    ],
  },
  syncs: {icon: 'sync', tone: 'neutral', actions: ['pull']},
};

const APPEARANCE_BY_ACTION = {
  print: {icon: 'printer-outline'},
  export: {icon: 'export-variant'},
  read: {icon: 'eye-outline'},
  failSignIn: {icon: 'alert-outline', tone: 'warning'},
  reuseRefreshToken: {icon: 'shield-alert-outline', tone: 'error'},
};

/** Returns the actions of a category. `all` omits syncs, which would outnumber every other action. */
export function listCategoryActions(category) {
  if (category !== 'all') {
    return AUDIT_CATEGORIES[category].actions;
  }
  const {syncs, ...otherCategories} = AUDIT_CATEGORIES;
  return Object.values(otherCategories).flatMap(({actions}) => actions);
}

export function getActionAppearance(action) {
  const {icon, tone} =
    Object.values(AUDIT_CATEGORIES).find(({actions}) => actions.includes(action)) ?? AUDIT_CATEGORIES.changes;
  return {icon, tone, ...APPEARANCE_BY_ACTION[action]};
}
