import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { EffectList } from '../../components/EffectList';
import { FigureStrip } from '../../components/FigureStrip';
import { IconCircle } from '../../components/IconCircle';
import { Column, Row } from '../../components/Layout';
import { ScrollContent } from '../../components/ScrollContent';
import { formatNumber, joinParts } from '../../utils/format';
import { ColumnList } from './ColumnList';
import { buildOpeningEffects } from './importEffects';
import { SeparatorChoice, WarehouseChoice } from './ImportOptions';
import { IssueList } from './IssueList';

export function ImportPreview({ kind, preview, isBusy, onChangeOptions }) {
  const { t } = useTranslation();
  const { report, options } = preview;
  const choiceProps = { report, options, isBusy, onChangeOptions };

  return (
    <ScrollContent>
      <SummaryCard kind={kind} {...preview} />
      {kind === 'products' && <WarehouseChoice {...choiceProps} />}
      <SeparatorChoice {...choiceProps} />
      <IssueList
        kind={kind}
        tone="danger"
        title={t('imports.errors')}
        hint={t('imports.errorsHint')}
        issues={report.errors}
        totalCount={report.errorCount}
      />
      <IssueList
        kind={kind}
        tone="warning"
        title={t('imports.warnings')}
        issues={report.warnings}
        totalCount={report.warningCount}
      />
      <ColumnList kind={kind} {...choiceProps} />
    </ScrollContent>
  );
}

function SummaryCard({ kind, file, report }) {
  const { t } = useTranslation();
  const hasErrors = report.errorCount > 0;
  const effects = hasErrors ? [] : buildOpeningEffects(kind, report);
  const figures = [
    { label: t('imports.toCreate'), value: formatNumber(report.createdCount) },
    { label: t('imports.toUpdate'), value: formatNumber(report.updatedCount) },
    {
      label: t('imports.errorCount'),
      value: formatNumber(report.errorCount),
      color: hasErrors ? 'danger' : 'success',
    },
  ];

  return (
    <Card>
      <Row>
        <IconCircle
          icon={FileSpreadsheet}
          tone={hasErrors ? 'danger' : 'success'}
        />
        <Column fill gap="none">
          <AppText variant="title" numberOfLines={2}>
            {file.name}
          </AppText>
          <AppText variant="caption">
            {joinParts(
              report.sheetName,
              t('imports.rowCount', {
                rowCount: formatNumber(report.rowCount),
              }),
              t('imports.headerRow', { row: report.headerRow }),
            )}
          </AppText>
        </Column>
      </Row>
      <Divider />
      <FigureStrip figures={figures} />
      {effects.length > 0 && (
        <EffectList title={t('imports.effectTitle')} effects={effects} />
      )}
    </Card>
  );
}
