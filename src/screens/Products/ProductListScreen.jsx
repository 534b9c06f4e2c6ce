import { useNavigation } from '@react-navigation/native';
import Component from 'lucide-react-native/icons/component';
import FileUp from 'lucide-react-native/icons/file-up';
import Layers from 'lucide-react-native/icons/layers';
import ListTree from 'lucide-react-native/icons/list-tree';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ExportButton } from '../../components/ExportButton';
import { FilterChips } from '../../components/FilterChips';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { MenuChip } from '../../components/MenuChip';
import { Screen } from '../../components/Screen';
import { SearchableList } from '../../components/SearchableList';
import { HeaderMenu } from '../../components/sheets/MenuSheet';
import { StatusChip } from '../../components/StatusChip';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useCategories, useProducts } from '../../hooks/useProducts';
import { useSearch } from '../../hooks/useSearch';
import { useShareFile } from '../../hooks/useShareFile';
import { formatMoney, joinParts } from '../../utils/format';

export function ProductListScreen({ navigation }) {
  const { t } = useTranslation();
  const search = useSearch();
  const [active, setActive] = useState(true);
  const [category, setCategory] = useState();
  const categories = useCategories();
  const filters = { search: search.term, active, category };
  const query = useProducts(filters);
  const isFiltered = Boolean(search.term || category) || active === false;
  const hasLabels = isFiltered || query.data?.length !== 0;
  const statusOptions = [
    { value: true, label: t('common.active') },
    { value: false, label: t('common.inactive') },
    { value: undefined, label: t('common.all') },
  ];
  return (
    <Screen
      title={t('modules.products')}
      actions={<ListActions filters={filters} hasLabels={hasLabels} />}
    >
      <SearchableList
        query={query}
        search={search}
        searchPlaceholder={t('pickers.productSearch')}
        canScan
        chips={
          <FilterChips
            options={statusOptions}
            value={active}
            onChange={setActive}
          >
            <MenuChip
              title={t('products.category')}
              allLabel={t('products.allCategories')}
              options={categories.map(value => ({ value, label: value }))}
              value={category}
              onChange={setCategory}
            />
          </FilterChips>
        }
        isFiltered={isFiltered}
        emptyState={{
          icon: Package,
          badgeIcon: Plus,
          title: t('products.emptyTitle'),
          hint: t('products.emptyHint'),
        }}
        action={{
          label: t('pickers.newProduct'),
          onPress: () => navigation.navigate('ProductForm'),
        }}
        renderItem={product => <ProductRow product={product} />}
      />
    </Screen>
  );
}

function ListActions({ filters, hasLabels }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareDownload } = useShareFile();
  return (
    <>
      <ExportButton path="/exports/products" params={filters} />
      <HeaderMenu
        actions={[
          // First, so that the other rows of the open menu stay put when the list loads.
          hasLabels && {
            label: t('common.printLabels'),
            description: t('products.printLabelsHint'),
            icon: Printer,
            onPress: () => shareDownload('/documents/product-labels'),
          },
          {
            label: t('products.import'),
            icon: FileUp,
            onPress: () => navigation.navigate('Import', { kind: 'products' }),
          },
          {
            label: t('products.importRecipes'),
            icon: ListTree,
            onPress: () => navigation.navigate('Import', { kind: 'recipes' }),
          },
        ]}
      />
    </>
  );
}

const TYPE_ICONS = {
  raw: { icon: Layers, tone: 'neutral' },
  semi: { icon: Component, tone: 'warning' },
  finished: { icon: Package, tone: 'success' },
};

function ProductRow({ product }) {
  const { t } = useTranslation();
  const getOpenHandler = useOpenRecord();
  return (
    <ListRow
      title={product.name}
      subtitle={joinParts(
        product.code,
        t(`productTypes.${product.type}`),
        product.category,
      )}
      leading={<IconCircle {...TYPE_ICONS[product.type]} />}
      trailing={
        product.active ? (
          product.salesPrice && (
            <AppText variant="title">{formatMoney(product.salesPrice)}</AppText>
          )
        ) : (
          <StatusChip label={t('common.inactive')} />
        )
      }
      onPress={getOpenHandler('product', product.id)}
    />
  );
}
