import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH } from '../config/limits';
import { TextBox } from './forms/TextBox';
import { IconButton } from './IconButton';
import { ScanButton } from './scan/ScanButton';

/**
 * search is the result of useSearch. With canScan, a scanned code opens its
 * record; onScan, refTypes and validateScan are as in ScanButton.
 */
export function SearchField({
  search,
  placeholder,
  onScan,
  canScan = Boolean(onScan),
  refTypes,
  validateScan,
}) {
  const { t } = useTranslation();
  return (
    <TextBox
      role="searchbox"
      label={placeholder}
      placeholder={placeholder}
      icon={Search}
      isSubtle
      value={search.text}
      onChangeText={search.setText}
      maxLength={MAX_NAME_LENGTH}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        search.text ? (
          <IconButton
            icon={X}
            label={t('common.clear')}
            onPress={() => search.setText('')}
          />
        ) : (
          canScan && (
            <ScanButton
              refTypes={refTypes}
              validateScan={validateScan}
              onScan={onScan}
            />
          )
        )
      }
    />
  );
}
