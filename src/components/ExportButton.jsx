import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { ShareFileButton } from './ShareFileButton';

/** The header action that shares a list as a spreadsheet; params are the list's filters. */
export function ExportButton({ path, params }) {
  const { t } = useTranslation();
  return (
    <ShareFileButton
      icon={FileSpreadsheet}
      label={t('common.export')}
      path={path}
      params={params}
    />
  );
}
