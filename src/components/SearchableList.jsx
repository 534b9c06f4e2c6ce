import { PagedList } from './PagedList';
import { SearchField } from './SearchField';

/**
 * A PagedList under a search field.
 *
 * @param props.search The result of useSearch.
 * @param props.scanProps SearchField's onScan, refTypes and validateScan.
 * @param props.chips The filters under the field; isFiltered is whether one is set.
 */
export function SearchableList({
  search,
  searchPlaceholder,
  canScan,
  scanProps,
  chips,
  isFiltered,
  ...listProps
}) {
  return (
    <PagedList
      filters={
        <>
          <SearchField
            search={search}
            placeholder={searchPlaceholder}
            canScan={canScan}
            {...scanProps}
          />
          {chips}
        </>
      }
      isFiltered={Boolean(search.term) || isFiltered}
      {...listProps}
    />
  );
}
