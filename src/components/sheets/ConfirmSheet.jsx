import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { hideToast } from '../../utils/toast';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { EffectList } from '../EffectList';
import { ShortfallNotice } from '../Notice';
import { Sheet } from './Sheet';

/**
 * Asks before an action, stating its effects (see EffectList). children are
 * extra fields. save is the action's useSave, whose submit is the default onConfirm.
 */
export function ConfirmSheet({
  title,
  message,
  effects = [],
  confirmLabel,
  isDestructive,
  isDisabled,
  save,
  onConfirm = save.submit,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const closeUnlessPending = () => !save?.isPending && onClose();

  // An earlier toast would cover the effects that the user is asked to confirm.
  useEffect(() => {
    hideToast();
  }, []);

  return (
    <Sheet
      title={title}
      onClose={closeUnlessPending}
      footer={
        <>
          <Button
            fill
            variant="secondary"
            label={t('common.dismiss')}
            onPress={closeUnlessPending}
          />
          <Button
            fill
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            disabled={isDisabled}
            isLoading={save?.isPending}
            onPress={onConfirm}
          />
        </>
      }
    >
      {Boolean(message) && <AppText color="textSecondary">{message}</AppText>}
      {children}
      {effects.length > 0 && <EffectList effects={effects} />}
      <ShortfallNotice error={save?.error} />
    </Sheet>
  );
}
