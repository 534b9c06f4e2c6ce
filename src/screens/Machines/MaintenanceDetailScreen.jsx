import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { CardHeader } from '../../components/DocumentCard';
import { Footer } from '../../components/Footer';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { HeaderMenu } from '../../components/sheets/MenuSheet';
import { useAccess } from '../../hooks/useAccess';
import {
  useMaintenanceAction,
  useMaintenanceRecord,
} from '../../hooks/useMaintenance';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { formatDate, formatDuration } from '../../utils/dates';
import { joinParts } from '../../utils/format';
import { MAX_PHOTO_COUNT } from '../../utils/photos';
import { AddPhotosSheet, CancelSheet, ResolveSheet } from './MaintenanceSheets';
import { MaintenanceTimeline } from './MaintenanceTimeline';
import { getRecordStatus, getDowntimeStart, getRecordTitle } from './statuses';

export function MaintenanceDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useMaintenanceRecord(route.params.id);
  const record = query.data;
  const [sheet, setSheet] = useState(null);
  const canChange =
    useAccess().hasModule('machines') && record?.resolvedAt === null;
  const canEdit = canChange && record.kind === 'planned';
  const sheetProps = { record, onClose: () => setSheet(null) };
  const menuActions = [
    canEdit && {
      label: t('machines.planned.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('MaintenanceForm', { id: record.id }),
    },
    canEdit &&
      record.status === 'open' && {
        label: t('machines.planned.cancel'),
        icon: Ban,
        isDestructive: true,
        onPress: () => setSheet('cancel'),
      },
  ];
  return (
    <Screen
      title={record?.no ?? t('machines.records.title')}
      subtitle={record && t(`machines.${record.kind}.name`)}
      actions={<HeaderMenu actions={menuActions} />}
    >
      <QueryContent query={query}>
        {() => (
          <>
            <ScrollContent isRefreshable>
              <Summary record={record} />
              <MaintenanceTimeline record={record} />
              <Photos record={record} onAdd={() => setSheet('photos')} />
            </ScrollContent>
            {canChange && (
              <Actions record={record} onResolve={() => setSheet('resolve')} />
            )}
            {sheet === 'resolve' && <ResolveSheet {...sheetProps} />}
            {sheet === 'cancel' && <CancelSheet {...sheetProps} />}
            {sheet === 'photos' && <AddPhotosSheet {...sheetProps} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function Summary({ record }) {
  const { t } = useTranslation();
  const getOpenHandler = useOpenRecord();
  const { machine, dueDate, repeatDays, resolvedAt } = record;
  const downtimeStart = getDowntimeStart(record);
  return (
    <Card>
      <CardHeader
        title={getRecordTitle(record)}
        status={getRecordStatus(record)}
      />
      <Divider />
      <DetailRow
        label={t('machines.machine')}
        value={joinParts(machine.code, machine.name)}
        onPress={getOpenHandler('machine', machine.id)}
      />
      {Boolean(dueDate) && (
        <DetailRow
          label={t('machines.records.dueDate')}
          value={formatDate(dueDate)}
        />
      )}
      {Boolean(repeatDays) && (
        <DetailRow
          label={t('machines.records.repeatLabel')}
          value={t('machines.records.repeat', { days: repeatDays })}
        />
      )}
      {Boolean(downtimeStart && resolvedAt) && (
        <DetailRow
          label={t('machines.records.downtime')}
          value={formatDuration(differenceInMinutes(resolvedAt, downtimeStart))}
        />
      )}
    </Card>
  );
}

function Photos({ record, onAdd }) {
  const { t } = useTranslation();
  const photos = record.photoKeys.map(key => ({ key, caption: record.no }));
  return (
    <Section
      title={t('machines.records.photos')}
      action={
        photos.length < MAX_PHOTO_COUNT && {
          label: t('common.addPhotos'),
          onPress: onAdd,
        }
      }
    >
      <Card>
        {photos.length > 0 ? (
          <PhotoGallery photos={photos} />
        ) : (
          <AppText color="textSecondary">
            {t('machines.records.noPhotos')}
          </AppText>
        )}
      </Card>
    </Section>
  );
}

function Actions({ record, onResolve }) {
  const { t } = useTranslation();
  const start = useMaintenanceAction(record.id, 'start');
  const isOpen = record.status === 'open';
  return (
    <Footer>
      <Button
        fill
        variant={isOpen ? 'secondary' : 'primary'}
        label={t(`machines.${record.kind}.resolve`)}
        onPress={onResolve}
      />
      {isOpen && (
        <Button
          fill
          label={t(`machines.${record.kind}.start`)}
          isLoading={start.isPending}
          onPress={start.submit}
        />
      )}
    </Footer>
  );
}
