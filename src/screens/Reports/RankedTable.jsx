import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { QueryContent } from '../../components/QueryContent';
import { useReport } from '../../hooks/useReports';
import { computeRatio } from '../../utils/decimals';
import { FiguresCaption } from './FiguresCaption';
import { MeasureText } from './MeasureText';
import { ShareChart } from './ShareChart';
import { getGroupLabel, getMeasure } from './subjects';

/** The groups of params.groupBy, largest first; each opens its records. */
export function RankedTable({ params }) {
  const query = useReport(params);
  return (
    <QueryContent query={query}>
      {report => <Ranking report={report} params={params} />}
    </QueryContent>
  );
}

function Ranking({ report, params }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items, groupCount } = report;
  const measure = getMeasure(params);

  if (items.length === 0) {
    return <Notice title={t('reports.emptyTitle')} />;
  }
  return (
    <>
      <ShareChart report={report} params={params} />
      <RowGroup>
        {items.map(group => {
          const title = getGroupLabel(params.groupBy, group);
          return (
            <ListRow
              key={group.key}
              title={title}
              trailing={
                <MeasureText
                  variant="heading"
                  figures={group}
                  measure={measure}
                />
              }
              onPress={() =>
                navigation.navigate('ReportRecords', {
                  title,
                  query: { ...params, key: group.key },
                })
              }
            >
              <FiguresCaption figures={group} measure={measure} />
              <ProgressBar
                color="brand"
                ratio={computeRatio(group[measure], items[0][measure])}
              />
            </ListRow>
          );
        })}
      </RowGroup>
      {groupCount > items.length && (
        <Notice
          title={t('reports.truncated', {
            shownCount: items.length,
            groupCount,
          })}
        />
      )}
    </>
  );
}
