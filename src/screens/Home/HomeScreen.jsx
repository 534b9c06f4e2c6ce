import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useAccess } from '../../hooks/useAccess';
import { ModuleGrid } from './ModuleGrid';

export function HomeScreen() {
  const { company } = useAccess();
  return (
    <Screen title={company.name}>
      <ScrollContent>
        <ModuleGrid />
      </ScrollContent>
    </Screen>
  );
}
