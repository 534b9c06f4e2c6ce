import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/sheets/Sheet';
import { ConflictList } from './ConflictList';

/** Lists a refused batch's overlaps, and offers the rest of its shiftCount shifts. */
export function OverlapSheet({ conflicts, shiftCount, save, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('personnel.assign.conflictTitle')}
      onClose={onClose}
      footer={
        <>
          <Button
            fill
            variant="secondary"
            label={t('common.dismiss')}
            onPress={onClose}
          />
          {conflicts.length < shiftCount && (
            <Button
              fill
              label={t('personnel.assign.assignOthers')}
              isLoading={save.isPending}
              onPress={save.submit}
            />
          )}
        </>
      }
    >
      <Notice tone="danger" title={t('personnel.assign.conflictMessage')} />
      <ConflictList conflicts={conflicts} />
    </Sheet>
  );
}
