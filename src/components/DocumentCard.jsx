import Calendar from 'lucide-react-native/icons/calendar';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, sizes } from '../theme';
import { countDaysUntil, formatDate } from '../utils/dates';
import { AppText } from './AppText';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { ProgressBar } from './ProgressBar';
import { StatusChip } from './StatusChip';

/**
 * A document in a list. status is { label, tone }; progress is { label, ratio,
 * pendingRatio, color }; with isDueDate, a past date shows as overdue.
 */
export function DocumentCard({
  title,
  subtitle,
  status,
  progress,
  date,
  isDueDate,
  amountText,
  onPress,
  children,
}) {
  return (
    <Card onPress={onPress}>
      <CardHeader title={title} subtitle={subtitle} status={status} />
      {progress && <Progress {...progress} />}
      {Boolean(date || amountText) && (
        <Row wrap style={styles.footer}>
          <Row gap="sm" style={styles.date}>
            {Boolean(date) && (
              <DocumentDate date={date} isDueDate={isDueDate} />
            )}
          </Row>
          <AppText variant="heading">{amountText}</AppText>
        </Row>
      )}
      {children}
    </Card>
  );
}

export function CardHeader({ title, subtitle, status }) {
  return (
    <Row>
      <Column fill gap="none">
        <AppText variant="title">{title}</AppText>
        {Boolean(subtitle) && <AppText variant="caption">{subtitle}</AppText>}
      </Column>
      {status && <StatusChip {...status} />}
    </Row>
  );
}

function Progress({ label, ...bar }) {
  return (
    <Column gap="xs">
      <Row align="flex-end">
        <AppText variant="caption" style={styles.progressLabel}>
          {label}
        </AppText>
        <AppText variant="label">{`%${Math.floor(bar.ratio * 100 + 1e-9)}`}</AppText>
      </Row>
      <ProgressBar {...bar} />
    </Column>
  );
}

function DocumentDate({ date, isDueDate }) {
  const { t } = useTranslation();
  const overdueDays = isDueDate ? -countDaysUntil(date) : 0;
  return (
    <>
      <Calendar size={sizes.smallIcon} color={colors.textSecondary} />
      {overdueDays > 0 ? (
        <AppText variant="label" color="danger">
          {t('dates.overdue', { days: overdueDays })}
        </AppText>
      ) : (
        <AppText variant="caption">{formatDate(date)}</AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { justifyContent: 'flex-end', rowGap: 0 },
  date: { flexGrow: 1 },
  progressLabel: { flex: 1 },
});
