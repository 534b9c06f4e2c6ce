import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useAccess } from '../../hooks/useAccess';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { countDaysUntil, formatDate } from '../../utils/dates';
import { formatQuantity, joinParts } from '../../utils/format';

const DOCUMENT_TYPES = {
  order: { icon: CalendarClock, listRoute: 'Orders' },
  purchase: { icon: Truck, listRoute: 'Purchases' },
  subcontract: { icon: Repeat2, listRoute: 'Subcontracts' },
};

export function DueDocuments({ groups }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useAccess().hasModule('orders', 'purchasing', 'subcontracting')) {
    return null;
  }

  function renderGroup({ refType, totalCount, documents }) {
    const { listRoute } = DOCUMENT_TYPES[refType];
    const documentCount = totalCount - documents.length;
    return [
      ...documents.map(document => (
        <DocumentRow key={document.id} refType={refType} document={document} />
      )),
      documentCount > 0 && (
        <ListRow
          key={refType}
          title={t(`home.due.more.${refType}`, { documentCount })}
          titleColor="info"
          hasChevron
          onPress={() => navigation.navigate(listRoute, { isDue: true })}
        />
      ),
    ];
  }

  return (
    <Section title={t('home.due.title')}>
      <RowGroup>
        {groups.flatMap(renderGroup)}
        {groups.length === 0 && (
          <ListRow
            title={t('home.due.none')}
            subtitle={t('home.due.noneHint')}
            leading={<IconCircle icon={CalendarCheck} tone="success" />}
          />
        )}
      </RowGroup>
    </Section>
  );
}

function DocumentRow({ refType, document }) {
  const { t } = useTranslation();
  const getOpenHandler = useOpenRecord();
  const { id, no, accountName, dueDate, remainingQty, unit } = document;
  const isOverdue = countDaysUntil(dueDate) < 0;
  const remainder = remainingQty
    ? t('home.due.remainingQty', { qty: formatQuantity(remainingQty, unit) })
    : t('home.due.remainingLines', { lineCount: document.remainingLineCount });
  const details = joinParts(
    t('home.due.date', { date: formatDate(dueDate) }),
    remainder,
  );
  return (
    <ListRow
      title={t(isOverdue ? `home.due.${refType}` : 'home.due.today', { no })}
      subtitle={`${accountName}\n${details}`}
      leading={
        <IconCircle
          icon={DOCUMENT_TYPES[refType].icon}
          tone={isOverdue ? 'danger' : 'warning'}
        />
      }
      onPress={getOpenHandler(refType, id)}
    />
  );
}
