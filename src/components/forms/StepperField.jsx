import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts, MAX_FONT_SCALE } from '../../theme';
import { toBig } from '../../utils/decimals';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { controlStyles } from './controlStyles';
import { Field } from './Field';
import { ReadingChoice } from './ReadingChoice';
import { useDecimalField } from './useDecimalField';

// The characters that fit between the buttons at 360 dp.
const MAX_FULL_SIZE_LENGTH = 8;

/**
 * A quantity with minus and plus buttons; see useDecimalField for its value and
 * rules. It sits beside its label and fills when set, or with isLarge spans the
 * width. accessibilityLabel tells apart the steppers of several lines.
 */
export function StepperField({
  label,
  accessibilityLabel = label,
  hint,
  isLarge,
  ...rules
}) {
  const field = useDecimalField(rules);
  const stepper = (
    <Stepper field={field} label={accessibilityLabel} isLarge={isLarge} />
  );
  return (
    <Field label={isLarge && label} hint={hint} error={field.error}>
      {isLarge ? (
        stepper
      ) : (
        <Row>
          <AppText variant="label" color="textSecondary" style={styles.label}>
            {label}
          </AppText>
          {stepper}
        </Row>
      )}
      <ReadingChoice field={field} />
    </Field>
  );
}

function Stepper({ field, label, isLarge }) {
  const { t } = useTranslation();
  const qty = toBig(field.value);
  const isFilled = !isLarge && qty.gt(0);
  const isLong = field.inputProps.value.length > MAX_FULL_SIZE_LENGTH;
  const color = isFilled ? 'onBrand' : 'text';
  const buttonStyle = [styles.button, isLarge && styles.largeButton];
  return (
    <View
      style={[
        controlStyles.box,
        styles.stepper,
        !isLarge && styles.compact,
        isFilled && styles.filled,
        field.error && controlStyles.invalidBox,
      ]}
    >
      <IconButton
        icon={Minus}
        color={color}
        label={t('common.decrease', { label })}
        onPress={() =>
          field.setValue(qty.gt(1) ? qty.minus(1).toFixed() : null)
        }
        style={buttonStyle}
      />
      <TextInput
        aria-label={label}
        placeholder="0"
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          controlStyles.input,
          styles.input,
          isLarge && !isLong && styles.largeInput,
          !isLarge && isLong && styles.longInput,
          { color: colors[color] },
        ]}
        {...field.inputProps}
      />
      <IconButton
        icon={Plus}
        color={color}
        label={t('common.increase', { label })}
        onPress={() => field.setValue(qty.plus(1).toFixed())}
        style={buttonStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  stepper: { overflow: 'hidden' },
  compact: { width: '68%' },
  filled: { backgroundColor: colors.slate, borderColor: colors.slate },
  button: { alignSelf: 'stretch' },
  largeButton: { width: 64, backgroundColor: colors.tint },
  input: {
    paddingHorizontal: 0,
    textAlign: 'center',
    fontFamily: fonts.extraBold,
    fontSize: 17,
  },
  largeInput: { fontSize: 28 },
  longInput: { fontSize: 13 },
});
