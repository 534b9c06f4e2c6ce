import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  DATE_RANGE_PRESETS,
  formatDateRange,
  getPresetRange,
} from '../utils/dateRanges';
import { validateForm } from '../utils/forms';
import { Chip } from './Chip';
import { DateField } from './forms/DateField';
import { ConfirmSheet } from './sheets/ConfirmSheet';
import { OptionSheet } from './sheets/OptionSheet';

const CHIP_PRESETS = ['thisMonth', 'lastThreeMonths', 'thisYear'];
const ALL_DATES = 'all';
const CUSTOM_RANGE = 'custom';

/**
 * Chips that choose a { from, to } range, for a ChipRow; with isCompact, one chip
 * with a menu. allLabel adds the choice of no range, which is {}.
 */
export function DateRangeFilter({ value, onChange, allLabel, isCompact }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState(null);
  const [lastChoice, setLastChoice] = useState(null);
  const presets = isCompact ? DATE_RANGE_PRESETS : CHIP_PRESETS;
  const choice = findChoice(value, presets, lastChoice);
  const options = [
    ...(allLabel ? [{ value: ALL_DATES, label: allLabel }] : []),
    ...presets.map(name => ({ value: name, label: t(`dateRanges.${name}`) })),
  ];

  function selectPreset(name) {
    setLastChoice(name);
    if (name === CUSTOM_RANGE) {
      setOpenSheet(CUSTOM_RANGE);
    } else {
      onChange(name === ALL_DATES ? {} : getPresetRange(name));
    }
  }

  const showsRange = isCompact ? choice !== ALL_DATES : choice === CUSTOM_RANGE;
  const idleLabel = isCompact ? allLabel : t('dateRanges.date');
  return (
    <>
      {!isCompact &&
        options.map(option => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === choice}
            onPress={() => selectPreset(option.value)}
          />
        ))}
      <Chip
        icon={Calendar}
        hasMenu
        label={showsRange ? formatDateRange(value) : idleLabel}
        isSelected={showsRange}
        onPress={() =>
          isCompact ? setOpenSheet('menu') : selectPreset(CUSTOM_RANGE)
        }
      />
      {openSheet === 'menu' && (
        <OptionSheet
          title={t('dateRanges.title')}
          options={[
            ...options,
            { value: CUSTOM_RANGE, label: t('dateRanges.custom') },
          ]}
          value={choice}
          onSelect={selectPreset}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === CUSTOM_RANGE && (
        <CustomRangeSheet
          range={value.from ? value : getPresetRange('thisMonth')}
          onChange={onChange}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

/** Two presets can be the same range, as in January, so the last one chosen takes precedence. */
function findChoice({ from, to }, presets, lastChoice) {
  if (!from) {
    return ALL_DATES;
  }
  const matches = presets.filter(name => {
    const range = getPresetRange(name);
    return range.from === from && range.to === to;
  });
  return matches.includes(lastChoice)
    ? lastChoice
    : (matches[0] ?? CUSTOM_RANGE);
}

function CustomRangeSheet({ range, onChange, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { from: range.from, to: range.to } });

  function applyRange(values) {
    onClose();
    onChange(values);
  }

  return (
    <ConfirmSheet
      title={t('dateRanges.title')}
      confirmLabel={t('dateRanges.apply')}
      onConfirm={() => validateForm(form, applyRange)}
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="from"
        label={t('dateRanges.from')}
        isRequired
      />
      <DateField
        control={form.control}
        name="to"
        label={t('dateRanges.to')}
        isRequired
        validate={(to, { from }) =>
          to >= from || t('errors.invalid_date_range')
        }
      />
    </ConfirmSheet>
  );
}
