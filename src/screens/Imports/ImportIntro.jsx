import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card, RowGroup } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ScrollContent } from '../../components/ScrollContent';
import { describeError } from '../../utils/errors';
import { ExampleSheet } from './ExampleSheet';

const STEPS = ['prepare', 'review', 'confirm'];

/** Explains the import before a file is picked; failure is why the last one was refused. */
export function ImportIntro({ kind, failure }) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      {failure && <FailureNotice {...failure} />}
      <Card>
        <Row>
          <IconCircle icon={FileSpreadsheet} tone="success" size={48} />
          <Column fill gap="none">
            <AppText role="heading" variant="heading">
              {t(`imports.kinds.${kind}.heading`)}
            </AppText>
            <AppText variant="caption">{t('imports.formats')}</AppText>
          </Column>
        </Row>
        <ExampleSheet
          rows={t(`imports.kinds.${kind}.example`, { returnObjects: true })}
        />
        <AppText variant="caption">{t(`imports.kinds.${kind}.hint`)}</AppText>
      </Card>
      <RowGroup>
        {STEPS.map((step, index) => (
          <ListRow
            key={step}
            title={t(`imports.steps.${step}.title`)}
            subtitle={t(`imports.steps.${step}.hint`)}
            leading={
              <IconCircle size={32}>
                <AppText variant="title" color="brand">
                  {index + 1}
                </AppText>
              </IconCircle>
            }
          />
        ))}
      </RowGroup>
    </ScrollContent>
  );
}

function FailureNotice({ error, file, retry }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="danger"
      title={t('imports.readFailed', { name: file.name })}
      description={describeError(error).title}
      action={error.isRetryable && { label: t('common.retry'), onPress: retry }}
    />
  );
}
