import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { Column } from '../../components/Layout';
import { useWarehouseLookup } from '../../hooks/useLookups';

const SEPARATORS = ['comma', 'point'];

/** Asks for the warehouse of the opening stock, when the company has several. */
export function WarehouseChoice({ report, options, isBusy, onChangeOptions }) {
  const { t } = useTranslation();
  const { data: warehouses = [] } = useWarehouseLookup();
  const isAsked = report.errors.some(
    ({ code }) => code === 'warehouse_required',
  );

  return isAsked || options.warehouseId ? (
    <ChoiceCard
      title={t('imports.warehouseQuestion')}
      choices={warehouses.map(({ id, name }) => ({ value: id, label: name }))}
      value={options.warehouseId}
      disabled={isBusy}
      onSelect={warehouseId => onChangeOptions({ warehouseId })}
    />
  ) : null;
}

/** Asks how the file writes numbers, when one of them has two readings. */
export function SeparatorChoice({ report, options, isBusy, onChangeOptions }) {
  const { t } = useTranslation();
  const value = report.ambiguousNumber;

  return value || options.decimalSeparator ? (
    <ChoiceCard
      title={t('imports.separatorQuestion')}
      hint={value && t('imports.separatorHint', { value })}
      choices={SEPARATORS.map(separator => ({
        value: separator,
        label: t(`imports.separators.${separator}`),
      }))}
      value={options.decimalSeparator}
      disabled={isBusy}
      onSelect={decimalSeparator => onChangeOptions({ decimalSeparator })}
    />
  ) : null;
}

function ChoiceCard({ title, hint, choices, value, disabled, onSelect }) {
  return (
    <Card>
      <Column gap="xs">
        <AppText variant="title">{title}</AppText>
        {Boolean(hint) && <AppText variant="caption">{hint}</AppText>}
      </Column>
      <ChipGroup role="radiogroup" aria-label={title}>
        {choices.map(choice => (
          <Chip
            key={choice.value}
            label={choice.label}
            isSelected={choice.value === value}
            disabled={disabled}
            onPress={() => onSelect(choice.value)}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}
