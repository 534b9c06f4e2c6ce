import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { StatusChip } from '../../components/StatusChip';
import { useShiftTemplates } from '../../hooks/usePersonnel';
import { formatDuration } from '../../utils/dates';
import { joinParts } from '../../utils/format';
import { ShiftBadge } from './ShiftBadge';
import {
  countTemplateMinutes,
  formatTemplateTimes,
  isOvernight,
} from './shiftTemplates';

export function ShiftTemplateList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useShiftTemplates();
  return (
    <PagedList
      query={query}
      emptyState={{
        icon: CalendarClock,
        badgeIcon: Plus,
        title: t('personnel.template.emptyTitle'),
        hint: t('personnel.template.emptyHint'),
      }}
      action={{
        label: t('personnel.template.create'),
        onPress: () => navigation.navigate('ShiftTemplateForm'),
      }}
      renderItem={template => (
        <ListRow
          title={template.name}
          subtitle={joinParts(
            formatTemplateTimes(template),
            isOvernight(template) && t('personnel.template.endsNextDay'),
          )}
          leading={<ShiftBadge template={template} templates={query.data} />}
          trailing={
            template.active ? (
              <AppText variant="label">
                {formatDuration(countTemplateMinutes(template))}
              </AppText>
            ) : (
              <StatusChip label={t('common.inactive')} />
            )
          }
          hasChevron
          onPress={() => navigation.navigate('ShiftTemplateForm', { template })}
        />
      )}
    />
  );
}
