import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

/** Asks before the user leaves a form that has unsaved changes, and keeps it open while isSaving. */
export function DiscardGuard({ control, isSaving }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isDirty || isSaving, ({ data }) => {
    if (!isSaving) {
      setBlockedAction(data.action);
    }
  });

  return blockedAction ? (
    <ConfirmSheet
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  ) : null;
}
