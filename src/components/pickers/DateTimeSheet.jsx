import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getInitialPickerValue } from '../../utils/pickerValues';
import { Button } from '../Button';
import { Sheet } from '../sheets/Sheet';

/** Holds an inline date or time input, renderInput(draft, setDraft), until it is confirmed. */
export function DateTimeSheet({
  title,
  mode,
  value,
  renderInput,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(() => getInitialPickerValue(mode, value));
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          fill
          label={t('common.done')}
          disabled={!draft}
          onPress={() => onSelect(draft)}
        />
      }
    >
      {renderInput(draft, setDraft)}
    </Sheet>
  );
}
