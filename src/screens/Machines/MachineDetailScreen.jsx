import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { HeaderButton } from '../../components/IconButton';
import { QueryContent } from '../../components/QueryContent';
import { QrSheet } from '../../components/scan/QrSheet';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { ShareFileButton } from '../../components/ShareFileButton';
import { useAccess } from '../../hooks/useAccess';
import { useMachine } from '../../hooks/useMachines';
import { spacing } from '../../theme';
import { joinParts } from '../../utils/format';
import {
  ActiveCards,
  History,
  QueuedCards,
  Shifts,
  UpcomingMaintenance,
} from './MachineSections';
import { MaintenanceCard } from './MaintenanceCard';
import { StatusCard } from './StatusCard';

export function MachineDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useMachine(route.params.id);
  const canManage = useAccess().hasModule('machines');
  return (
    <Screen
      title={query.data?.code ?? t('machines.machine')}
      subtitle={query.data && t('machines.machine')}
      actions={
        query.data && (
          <MachineActions
            machine={query.data}
            onEdit={
              canManage &&
              (() => navigation.navigate('MachineForm', { id: query.data.id }))
            }
          />
        )
      }
    >
      <QueryContent query={query}>
        {machine => {
          const { id, code, name } = machine;
          const openRoute = routeName =>
            navigation.navigate(routeName, { machine: { id, code, name } });
          return (
            <>
              <ScrollContent isRefreshable>
                <Summary machine={machine} />
                {machine.downtimeRecords.map(record => (
                  <MaintenanceCard key={record.id} record={record} />
                ))}
                <ActiveCards machine={machine} />
                <QueuedCards machine={machine} />
                <Shifts machine={machine} />
                <UpcomingMaintenance machine={machine} />
                <History
                  machine={machine}
                  onShowAll={() => openRoute('MaintenanceHistory')}
                />
              </ScrollContent>
              {machine.active && (
                <Footer>
                  {canManage && (
                    <Button
                      fill
                      variant="secondary"
                      label={t('machines.planned.create')}
                      onPress={() => openRoute('MaintenanceForm')}
                    />
                  )}
                  <Button
                    fill
                    label={t('machines.fault.create')}
                    onPress={() => openRoute('FaultReport')}
                  />
                </Footer>
              )}
            </>
          );
        }}
      </QueryContent>
    </Screen>
  );
}

function MachineActions({ machine, onEdit }) {
  const { t } = useTranslation();
  const [showsQrCode, setShowsQrCode] = useState(false);
  return (
    <>
      <HeaderButton
        icon={QrCodeIcon}
        label={t('common.qrCode')}
        onPress={() => setShowsQrCode(true)}
      />
      {onEdit && (
        <>
          <ShareFileButton
            icon={Printer}
            label={t('machines.printLabel')}
            path="/documents/machine-labels"
            params={{ machineId: machine.id }}
          />
          <HeaderButton
            icon={Pencil}
            label={t('common.edit')}
            onPress={onEdit}
          />
        </>
      )}
      {showsQrCode && (
        <QrSheet
          title={machine.code}
          subtitle={machine.name}
          value={machine.qrValue}
          onClose={() => setShowsQrCode(false)}
        />
      )}
    </>
  );
}

function Summary({ machine }) {
  const details = joinParts(machine.model, machine.location);
  return (
    <StatusCard machine={machine} gutter={spacing.lg}>
      <AppText variant="header">{machine.name}</AppText>
      {Boolean(details) && <AppText color="textSecondary">{details}</AppText>}
    </StatusCard>
  );
}
