import { useTranslation } from 'react-i18next';
import { useSearch } from '../../hooks/useSearch';
import { PagedList } from '../PagedList';
import { SearchField } from '../SearchField';
import { Sheet } from '../sheets/Sheet';

/**
 * Picks a record from a searchable lookup.
 *
 * @param props.useLookup A hook of useLookups, called with params and the search.
 * @param props.createAction { label, onPress(searchText) }, for a missing record.
 * @param props.scanProps Props of SearchField that select a record by its QR code.
 */
export function SearchSheet({ title, onClose, ...props }) {
  return (
    <Sheet title={title} layout="list" onClose={onClose}>
      <SearchResults {...props} />
    </Sheet>
  );
}

function SearchResults({
  useLookup,
  params,
  placeholder,
  renderItem,
  emptyState,
  createAction,
  scanProps,
}) {
  const { t } = useTranslation();
  const search = useSearch();
  const query = useLookup({ ...params, search: search.term });
  return (
    <PagedList
      query={query}
      renderItem={renderItem}
      filters={
        <SearchField
          search={search}
          placeholder={placeholder ?? t('common.search')}
          {...scanProps}
        />
      }
      isFiltered={Boolean(search.term)}
      emptyState={emptyState}
      action={
        createAction && {
          label: createAction.label,
          onPress: () => createAction.onPress(search.text.trim()),
        }
      }
    />
  );
}
