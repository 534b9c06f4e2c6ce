import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunset from 'lucide-react-native/icons/sunset';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { addDaysToDate, formatTime, getToday } from '../../utils/dates';
import { joinParts } from '../../utils/format';
import { formatTimeRange } from '../../utils/shifts';
import { getTemplateTone } from '../Personnel/shiftTemplates';
import { formatWeekday } from '../Personnel/weeks';

const MAX_NAME_COUNT = 4;
const TONE_ICONS = { warning: Sun, info: Sunset, neutral: Moon };

/** Who works each shift of today and tomorrow. A row opens the plan of its week. */
export function ShiftCrews({ crews }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = { today: getToday(), tomorrow: addDaysToDate(getToday(), 1) };
  return Object.entries(dates).map(([dayName, date]) => {
    const dayCrews = crews.filter(crew => crew.date === date);
    const openPlan = () => navigation.navigate('Personnel', { date });
    return (
      <Section
        key={dayName}
        title={joinParts(t(`dates.${dayName}`), formatWeekday(date))}
      >
        <RowGroup>
          {dayCrews.map((crew, index) => (
            <CrewRow key={index} crew={crew} onPress={openPlan} />
          ))}
          {dayCrews.length === 0 && (
            <ListRow
              title={t('home.shifts.none')}
              subtitle={t('home.shifts.noneHint')}
              leading={<IconCircle icon={CalendarPlus} />}
              hasChevron
              onPress={openPlan}
            />
          )}
        </RowGroup>
      </Section>
    );
  });
}

function CrewRow({ crew, onPress }) {
  const { t } = useTranslation();
  const tone = getTemplateTone({ start: formatTime(crew.startsAt) });
  const personCount = crew.personNames.length;
  const names = crew.personNames.slice(0, MAX_NAME_COUNT).join(', ');
  const namesText =
    personCount > MAX_NAME_COUNT
      ? t('home.shifts.moreNames', {
          names,
          personCount: personCount - MAX_NAME_COUNT,
        })
      : names;
  return (
    <ListRow
      title={crew.name}
      subtitle={`${formatTimeRange(crew)}\n${namesText}`}
      leading={<IconCircle icon={TONE_ICONS[tone]} tone={tone} />}
      trailing={
        <AppText variant="title">
          {t('home.shifts.personCount', { personCount })}
        </AppText>
      }
      onPress={onPress}
    />
  );
}
