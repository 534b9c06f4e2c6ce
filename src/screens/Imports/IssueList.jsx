import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { formatNumber, joinParts } from '../../utils/format';

const COLLAPSED_COUNT = 4;

/** The errors or warnings of a preview; issues are the first of totalCount. */
export function IssueList({ kind, tone, title, hint, issues, totalCount }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (totalCount === 0) {
    return null;
  }
  const visibleIssues = isExpanded ? issues : issues.slice(0, COLLAPSED_COUNT);
  const hiddenCount = totalCount - visibleIssues.length;
  const action = issues.length > COLLAPSED_COUNT && {
    label: t(isExpanded ? 'imports.showFewer' : 'imports.showAll'),
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <Section
      title={joinParts(title, formatNumber(totalCount))}
      hint={hint}
      action={action}
    >
      <RowGroup>
        {visibleIssues.map((issue, index) => (
          <IssueRow key={index} kind={kind} tone={tone} issue={issue} />
        ))}
      </RowGroup>
      {hiddenCount > 0 && (
        <AppText variant="caption" align="center">
          {t('imports.moreIssues', { hiddenCount: formatNumber(hiddenCount) })}
        </AppText>
      )}
    </Section>
  );
}

function IssueRow({ kind, tone, issue }) {
  const { t } = useTranslation();
  const field = issue.field && t(`imports.kinds.${kind}.fields.${issue.field}`);
  return (
    <ListRow
      leading={<IconCircle icon={CircleAlert} tone={tone} size={32} />}
      title={joinParts(
        issue.row && t('imports.row', { row: issue.row }),
        issue.column && t('imports.column', { letter: issue.column }),
        field,
      )}
      subtitle={t(`imports.issues.${issue.code}`, { replace: issue })}
    />
  );
}
