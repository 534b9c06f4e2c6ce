import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { OptionSheet } from '../../components/sheets/OptionSheet';

/** The file's columns with the field that each fills, which a tap changes. */
export function ColumnList({ kind, report, isBusy, onChangeOptions }) {
  const { t } = useTranslation();
  const [openColumn, setOpenColumn] = useState(null);
  const getFieldLabel = field =>
    t(field ? `imports.kinds.${kind}.fields.${field}` : 'imports.skipColumn');
  const getTitle = column =>
    column.header ?? t('imports.column', { letter: column.letter });

  return (
    <Section title={t('imports.columns')} hint={t('imports.columnsHint')}>
      <RowGroup>
        {report.columns.map(column => (
          <ListRow
            key={column.index}
            aria-label={`${getTitle(column)}: ${getFieldLabel(column.field)}`}
            title={getTitle(column)}
            subtitle={column.sample}
            leading={
              <IconCircle size={32}>
                <AppText variant="label" color="brand">
                  {column.letter}
                </AppText>
              </IconCircle>
            }
            trailing={
              <AppText
                variant="label"
                color={column.field ? 'info' : 'textSecondary'}
                align="right"
              >
                {getFieldLabel(column.field)}
              </AppText>
            }
            hasChevron
            disabled={isBusy}
            onPress={() => setOpenColumn(column)}
          />
        ))}
      </RowGroup>
      {openColumn && (
        <OptionSheet
          title={getTitle(openColumn)}
          options={[null, ...report.fieldNames].map(field => ({
            value: field,
            label: getFieldLabel(field),
          }))}
          value={openColumn.field}
          onSelect={field =>
            onChangeOptions({
              mapping: buildMapping(report.columns, openColumn.index, field),
            })
          }
          onClose={() => setOpenColumn(null)}
        />
      )}
    </Section>
  );
}

/** Returns the API's mapping, such as "code,,name", with field moved to the column at index. */
function buildMapping(columns, index, field) {
  const fields = [];
  for (const column of columns) {
    fields[column.index] = column.field === field ? null : column.field;
  }
  fields[index] = field;
  return fields.join(',');
}
