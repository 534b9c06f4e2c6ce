import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FigureStrip } from '../../components/FigureStrip';
import { QueryContent } from '../../components/QueryContent';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { useFactory } from '../../hooks/useMachines';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { colors, radii, spacing } from '../../theme';
import { useNoMachinesState } from './MachineList';
import { MachineTile } from './MachineTile';
import { MACHINE_STATUSES } from './statuses';

const MIN_COLUMN_COUNT = 2;
const TABLET_COLUMN_WIDTH = 240;

/** The factory twin: every active machine by location, in as many columns as fit. */
export function FactoryGrid() {
  const query = useFactory();
  const emptyState = useNoMachinesState();
  return (
    <QueryContent query={query}>
      {({ machines }) =>
        machines.length === 0 ? (
          <EmptyState {...emptyState} />
        ) : (
          <ScrollContent isRefreshable>
            <StatusSummary machines={machines} />
            {[...new Set(machines.map(machine => machine.location))].map(
              location => (
                <LocationSection
                  key={location ?? ''}
                  location={location}
                  machines={machines.filter(
                    machine => machine.location === location,
                  )}
                />
              ),
            )}
          </ScrollContent>
        )
      }
    </QueryContent>
  );
}

function StatusSummary({ machines }) {
  const { t } = useTranslation();
  const figures = Object.entries(MACHINE_STATUSES).map(
    ([status, { color }]) => ({
      label: t(`machines.statuses.${status}`),
      value: machines.filter(machine => machine.status === status).length,
      color,
    }),
  );
  return (
    <Card>
      <View aria-hidden style={styles.bar}>
        {figures
          .filter(figure => figure.value > 0)
          .map(({ label, value, color }) => (
            <View
              key={label}
              style={{ flex: value, backgroundColor: colors[color] }}
            />
          ))}
      </View>
      <FigureStrip figures={figures} />
    </Card>
  );
}

function LocationSection({ location, machines }) {
  const { t } = useTranslation();
  const getOpenHandler = useOpenRecord();
  const { width } = useWindowDimensions();
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(width / TABLET_COLUMN_WIDTH),
  );
  // Rounded down, so that the columns never add up to more than a row.
  const columnWidth = { width: `${Math.floor(1000 / columnCount) / 10}%` };
  return (
    <Section title={location ?? t('machines.twin.noLocation')}>
      <View style={styles.grid}>
        {machines.map(machine => (
          <View key={machine.id} style={[styles.cell, columnWidth]}>
            <MachineTile
              machine={machine}
              onPress={getOpenHandler('machine', machine.id)}
            />
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 8,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
