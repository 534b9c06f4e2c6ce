import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useReportRecords } from '../../hooks/useReports';
import { formatDateRange } from '../../utils/dateRanges';
import { formatDate } from '../../utils/dates';
import { joinParts } from '../../utils/format';
import { FiguresCaption } from './FiguresCaption';
import { formatFigure, getMeasure } from './subjects';

/** The records behind one group of a report. */
export function ReportRecordsScreen({ route }) {
  const { t } = useTranslation();
  const { title, query: params } = route.params;
  const query = useReportRecords(params);
  const getOpenHandler = useOpenRecord();
  const measure = getMeasure(params);
  const hasDates = params.subject !== 'stock';
  return (
    <Screen
      title={title}
      subtitle={joinParts(
        t(`reports.subjects.${params.subject}`),
        hasDates && formatDateRange(params),
      )}
    >
      <PagedList
        query={query}
        getKey={record => record.refId}
        emptyState={{ icon: ChartColumn, title: t('reports.emptyTitle') }}
        renderItem={record => {
          const openRecord = getOpenHandler(record.refType, record.refId);
          return (
            <ListRow
              title={record.title}
              subtitle={joinParts(
                record.no,
                hasDates && formatDate(record.date),
              )}
              trailing={
                <AppText variant="title">
                  {formatFigure(record, measure)}
                </AppText>
              }
              hasChevron={Boolean(openRecord)}
              onPress={openRecord}
            >
              <FiguresCaption figures={record} measure={measure} />
            </ListRow>
          );
        }}
      />
    </Screen>
  );
}
