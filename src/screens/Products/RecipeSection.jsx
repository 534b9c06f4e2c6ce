import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { QuantityText } from '../../components/QuantityText';
import { QueryContent } from '../../components/QueryContent';
import { Section } from '../../components/Section';
import { useAccess } from '../../hooks/useAccess';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useRecipe } from '../../hooks/useProducts';
import { joinParts } from '../../utils/format';
import { RecipeCostCard } from './RecipeCostCard';

/** A product's components and steps, with a link to the editor for the products module. */
export function RecipeSection({ product }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasModule } = useAccess();
  const query = useRecipe(product.id);
  const isEmpty =
    query.data?.lines.length === 0 && query.data.steps.length === 0;
  const editAction = {
    label: t(isEmpty ? 'products.recipe.create' : 'common.edit'),
    onPress: () => navigation.navigate('RecipeEditor', { id: product.id }),
  };
  return (
    <Section
      title={t('products.recipe.perUnit', { unit: t(`units.${product.unit}`) })}
      action={hasModule('products') && editAction}
    >
      {isEmpty ? (
        <RowGroup>
          <ListRow
            title={t('products.recipe.none')}
            titleColor="textSecondary"
          />
        </RowGroup>
      ) : (
        <QueryContent query={query}>
          {recipe => <RecipeRows recipe={recipe} />}
        </QueryContent>
      )}
      {hasModule('reports') && query.data?.lines.length > 0 && (
        <RecipeCostCard recipe={query.data} />
      )}
    </Section>
  );
}

function RecipeRows({ recipe: { lines, steps } }) {
  const getOpenHandler = useOpenRecord();
  return (
    <RowGroup>
      {lines.map(({ id, component, qtyPerUnit, stepSeq }) => (
        <ListRow
          key={id}
          title={component.name}
          subtitle={joinParts(
            component.code,
            steps.length > 1 && steps[stepSeq - 1].name,
          )}
          trailing={<QuantityText qty={qtyPerUnit} unit={component.unit} />}
          onPress={getOpenHandler('product', component.id)}
        />
      ))}
      {steps.map(({ id, seq, name, machine }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={machine && joinParts(machine.code, machine.name)}
          leading={
            <IconCircle size={32}>
              <AppText variant="label" color="brand">
                {seq}
              </AppText>
            </IconCircle>
          }
          onPress={getOpenHandler('machine', machine?.id)}
        />
      ))}
    </RowGroup>
  );
}
