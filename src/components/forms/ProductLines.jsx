import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { get, useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_LINE_COUNT } from '../../config/limits';
import { colors, radii, sizes, spacing } from '../../theme';
import { buildProductScanProps } from '../../utils/scan';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { ProductPicker } from '../pickers/ProductPicker';
import { ScanButton } from '../scan/ScanButton';
import { Section } from '../Section';
import { FieldError } from './Field';

/**
 * The line editor of a form. Each line holds its product record under productKey.
 *
 * @param props.createLine (product) => a new line, or a promise of one.
 * @param props.renderFields (path, line) => the fields, named `${path}.qty` and so on.
 * @param props.canRemove (line) => false for a line that is partly fulfilled.
 * @param props.pickerParams Filters of the product lookup.
 * @param props.validateProduct (product) => the reason why it cannot be added, if any.
 */
export function ProductLines({
  control,
  name = 'lines',
  productKey = 'product',
  title,
  addLabel,
  isRequired = true,
  canAdd = true,
  canRemove = () => true,
  createLine,
  renderFields,
  pickerParams,
  validateProduct,
}) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const { fields, append, remove } = useFieldArray({
    control,
    name,
    keyName: 'key',
    rules: { required: isRequired && t('errors.no_lines') },
  });

  async function addLine(product) {
    setIsPicking(false);
    append(await createLine(product), { shouldFocus: false });
  }

  return (
    <Section title={title ?? t('common.lines')}>
      {fields.map((line, index) => (
        <Card key={line.key}>
          <LineHeader
            product={line[productKey]}
            onRemove={canRemove(line) ? () => remove(index) : undefined}
          />
          <ErrorAt control={control} name={`${name}.${index}.${productKey}`} />
          {renderFields(`${name}.${index}`, line)}
        </Card>
      ))}
      <ErrorAt control={control} name={name} />
      {canAdd && fields.length < MAX_LINE_COUNT && (
        <Row gap="sm">
          <Button
            fill
            variant="secondary"
            icon={Plus}
            label={addLabel ?? t('common.addProduct')}
            onPress={() => setIsPicking(true)}
          />
          <ScanButton
            label={t('scan.addLine')}
            style={styles.scanButton}
            {...buildProductScanProps(pickerParams, addLine, validateProduct)}
          />
        </Row>
      )}
      {isPicking && (
        <ProductPicker
          params={pickerParams}
          validateProduct={validateProduct}
          onSelect={addLine}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
}

function LineHeader({ product, onRemove }) {
  const { t } = useTranslation();
  return (
    <Row>
      <Column fill gap="none">
        <AppText variant="title">{product.name}</AppText>
        <AppText variant="caption">{product.code}</AppText>
      </Column>
      {onRemove && (
        <IconButton
          icon={Trash}
          color="textSecondary"
          label={t('common.removeLine', { name: product.name })}
          onPress={onRemove}
          style={styles.removeButton}
        />
      )}
    </Row>
  );
}

function ErrorAt({ control, name }) {
  const error = get(useFormState({ control, name }).errors, name);
  return <FieldError error={error?.root ?? error} />;
}

const styles = StyleSheet.create({
  removeButton: { margin: -spacing.md },
  scanButton: {
    width: sizes.control,
    height: sizes.control,
    borderWidth: 1,
    borderColor: colors.brand,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
