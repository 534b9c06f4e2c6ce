import { useNavigation } from '@react-navigation/native';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../components/Chip';
import { DecimalField } from '../../components/forms/DecimalField';
import { Field } from '../../components/forms/Field';
import { FormContent } from '../../components/forms/FormContent';
import { ProductLines } from '../../components/forms/ProductLines';
import { FreshQueryContent } from '../../components/FreshQueryContent';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import {
  getStepIndex,
  useRecipe,
  useSaveRecipe,
} from '../../hooks/useProducts';
import { RecipeSteps } from './RecipeSteps';

const RECIPE_QUANTITY_PLACES = 6;

export function RecipeEditorScreen({ route }) {
  const { t } = useTranslation();
  const query = useRecipe(route.params.id);
  return (
    <Screen
      title={t('products.recipe.title')}
      subtitle={query.data?.product.name}
    >
      <FreshQueryContent query={query}>
        {recipe => <RecipeForm recipe={recipe} />}
      </FreshQueryContent>
    </Screen>
  );
}

function getFormValues({ lines, steps }) {
  return {
    lines: lines.map(({ component, qtyPerUnit, stepSeq }) => ({
      component,
      qtyPerUnit,
      stepKey: steps[stepSeq - 1]?.id ?? null,
    })),
    steps: steps.map(({ id, name, machine }) => ({
      stepKey: id,
      name,
      machine,
    })),
  };
}

function RecipeForm({ recipe }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({ defaultValues: getFormValues(recipe) });
  const { control } = form;
  const save = useSaveRecipe(recipe.product.id, {
    form,
    successMessage: t('common.saved'),
    onSuccess: () => navigation.goBack(),
  });

  function validateComponent({ id }) {
    if (recipe.cycleProductIds.includes(id)) {
      return t('products.recipe.containsProduct');
    }
    const isListed = form
      .getValues('lines')
      .some(line => line.component.id === id);
    return isListed ? t('errors.duplicate_product') : undefined;
  }

  return (
    <FormContent form={form} save={save}>
      <ProductLines
        control={control}
        productKey="component"
        title={t('products.recipe.components')}
        addLabel={t('products.recipe.addComponent')}
        isRequired={false}
        validateProduct={validateComponent}
        createLine={component => ({
          component,
          qtyPerUnit: null,
          stepKey: null,
        })}
        renderFields={(path, { component }) => (
          <>
            <DecimalField
              control={control}
              name={`${path}.qtyPerUnit`}
              label={t('products.recipe.qtyPerUnit', {
                unit: t(`units.${recipe.product.unit}`),
              })}
              unit={component.unit}
              places={RECIPE_QUANTITY_PLACES}
              isRequired
            />
            <StepChoice control={control} name={`${path}.stepKey`} />
          </>
        )}
      />
      <RecipeSteps control={control} />
      <Notice title={t('products.recipe.openOrdersHint')} />
    </FormContent>
  );
}

/** The step that consumes a component, once there are several to choose from. */
function StepChoice({ control, name }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const steps = useWatch({ control, name: 'steps' });
  if (steps.length < 2) {
    return null;
  }
  const selectedIndex = getStepIndex(steps, field.value);
  return (
    <Field label={t('products.recipe.usedAt')}>
      <ChipGroup>
        {steps.map((step, index) => (
          <Chip
            key={step.stepKey}
            label={t('products.recipe.numberedStep', {
              seq: index + 1,
              name: step.name,
            })}
            isSelected={index === selectedIndex}
            onPress={() => field.onChange(step.stepKey)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
