import { useTranslation } from 'react-i18next';
import { formatDecimalInput } from '../../utils/decimalInput';
import { AppText } from '../AppText';
import { Chip, ChipGroup } from '../Chip';

/** Asks what an ambiguous "1.250" means; field is a useDecimalField. */
export function ReadingChoice({ field }) {
  const { t } = useTranslation();
  if (field.readings.length < 2) {
    return null;
  }
  return (
    <ChipGroup>
      <AppText variant="label" color="warning">
        {t('common.whichReading')}
      </AppText>
      {field.readings.map(reading => (
        <Chip
          key={reading}
          label={formatDecimalInput(reading)}
          onPress={() => field.setValue(reading)}
        />
      ))}
    </ChipGroup>
  );
}
