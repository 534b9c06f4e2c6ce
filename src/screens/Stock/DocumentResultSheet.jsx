import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ResultSheet } from '../../components/sheets/ResultSheet';
import { joinParts } from '../../utils/format';
import { listDocumentEffects } from './documentEffects';

/** The result of a posted stock document. Closing it leaves the form. */
export function DocumentResultSheet({ document }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ResultSheet
      title={t(`stock.posted.${document.type}`)}
      subtitle={joinParts(
        document.no,
        document.lines.length === 0 && t('stock.count.noDifference'),
      )}
      effects={listDocumentEffects(document)}
      extraButton={
        <Button
          fill
          variant="secondary"
          label={t('stock.openDocument')}
          onPress={() =>
            navigation.replace('StockDocument', { id: document.id })
          }
        />
      }
      onClose={navigation.goBack}
    />
  );
}
