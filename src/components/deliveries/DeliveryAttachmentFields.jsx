import { useTranslation } from 'react-i18next';
import { MAX_CODE_LENGTH } from '../../config/limits';
import { Card } from '../Card';
import { TextField } from '../forms/TextField';
import { PhotoField } from '../photos/PhotoField';

/** The dispatch note and photos of a delivery; buildAttachments converts their values. */
export function DeliveryAttachmentFields({ control }) {
  const { t } = useTranslation();
  return (
    <Card>
      <TextField
        control={control}
        name="dispatchNoteNo"
        label={t('deliveries.dispatchNoteNo')}
        maxLength={MAX_CODE_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <PhotoField control={control} name="photoKeys" />
    </Card>
  );
}
