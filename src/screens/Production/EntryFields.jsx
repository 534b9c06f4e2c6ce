import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { StepperField } from '../../components/forms/StepperField';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { PersonField } from '../../components/pickers/PersonField';
import { toBig } from '../../utils/decimals';
import { computeUnreportedQty, listEntryWarnings } from './entryWarnings';

const INCREMENTS = [5, 10, 50];
const SCRAP_REASONS = ['dimension', 'material', 'other'];

export function EntryFields({ form, card }) {
  const { t } = useTranslation();
  const { control } = form;
  const [goodQty, scrapQty] = useWatch({
    control,
    name: ['goodQty', 'scrapQty'],
  });
  const unit = t(`units.${card.product.unit}`);
  const remainingQty = computeUnreportedQty(card);
  const hasScrap = toBig(scrapQty).gt(0);
  const warnings = listEntryWarnings(card, goodQty);

  function setGoodQty(qty) {
    form.setValue('goodQty', qty, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Card>
      <Column gap="sm">
        <StepperField
          control={control}
          name="goodQty"
          label={t('production.entry.goodQty', { unit })}
          isLarge
          allowZero
        />
        <ChipGroup>
          {INCREMENTS.map(increment => (
            <Chip
              key={increment}
              label={`+${increment}`}
              onPress={() =>
                setGoodQty(toBig(goodQty).plus(increment).toFixed())
              }
            />
          ))}
          {remainingQty !== '0' && (
            <Chip
              label={t('production.entry.allRemaining')}
              onPress={() => setGoodQty(remainingQty)}
            />
          )}
        </ChipGroup>
        {warnings.length > 0 && (
          <Notice
            tone="warning"
            title={warnings.join('\n')}
            description={t('production.entry.warningHint')}
          />
        )}
      </Column>
      <StepperField
        control={control}
        name="scrapQty"
        label={t('production.entry.scrapQty', { unit })}
        isLarge
        allowZero
      />
      {hasScrap && (
        <ChoiceField
          control={control}
          name="scrapReason"
          label={t('production.entry.scrapReason')}
          isRequired={false}
          options={SCRAP_REASONS.map(value => ({
            value,
            label: t(`production.scrapReasons.${value}`),
          }))}
        />
      )}
      <PersonField
        control={control}
        name="operator"
        label={t('production.entry.operator')}
        isRequired
      />
    </Card>
  );
}
