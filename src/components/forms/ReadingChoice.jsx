import { useTranslation } from 'react-i18next';
import { formatDecimalInput } from '../../utils/decimalInput';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { Row } from '../Layout';

/** Asks what an ambiguous "1.250" means; field is a useDecimalField. */
export function ReadingChoice({ field }) {
  const { t } = useTranslation();
  if (field.readings.length < 2) {
    return null;
  }
  return (
    <Row wrap gap="sm">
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
    </Row>
  );
}
