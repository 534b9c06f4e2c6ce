import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { nanoid } from 'nanoid/non-secure';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/forms/TextField';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { MachineField } from '../../components/pickers/MachineField';
import { Section } from '../../components/Section';
import { MAX_LINE_COUNT } from '../../config/limits';
import { spacing } from '../../theme';

/** The editor of a recipe's steps, in their order. */
export function RecipeSteps({ control }) {
  const { t } = useTranslation();
  const { fields, append, remove, swap } = useFieldArray({
    control,
    name: 'steps',
  });
  return (
    <Section
      title={t('products.recipe.steps')}
      hint={t('products.recipe.stepsHint')}
    >
      {fields.map((field, index) => {
        const name = t('products.recipe.step', { seq: index + 1 });
        return (
          <Card key={field.id}>
            <Row gap="none" style={styles.header}>
              <AppText variant="title" style={styles.title}>
                {name}
              </AppText>
              <IconButton
                icon={ArrowUp}
                label={t('products.recipe.moveUp', { name })}
                disabled={index === 0}
                onPress={() => swap(index, index - 1)}
              />
              <IconButton
                icon={ArrowDown}
                label={t('products.recipe.moveDown', { name })}
                disabled={index === fields.length - 1}
                onPress={() => swap(index, index + 1)}
              />
              <IconButton
                icon={Trash}
                color="textSecondary"
                label={t('common.removeLine', { name })}
                onPress={() => remove(index)}
              />
            </Row>
            <TextField
              control={control}
              name={`steps.${index}.name`}
              label={t('products.recipe.stepName')}
              isRequired
            />
            <MachineField control={control} name={`steps.${index}.machine`} />
          </Card>
        );
      })}
      {fields.length < MAX_LINE_COUNT && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('products.recipe.addStep')}
          onPress={() => append({ stepKey: nanoid(), name: '', machine: null })}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -spacing.md, marginRight: -spacing.md },
  title: { flex: 1 },
});
