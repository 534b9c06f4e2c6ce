import Cog from 'lucide-react-native/icons/cog';
import { useTranslation } from 'react-i18next';
import { useCreateAction } from '../../hooks/useCreateAction';
import { useMachineLookup } from '../../hooks/useLookups';
import { joinParts } from '../../utils/format';
import { PickerField } from '../forms/PickerField';
import { OptionRow } from '../OptionRow';
import { SearchSheet } from './SearchSheet';

/** A form field that holds a machine. */
export function MachineField(props) {
  const { t } = useTranslation();
  return (
    <PickerField
      name="machine"
      label={t('pickers.machine')}
      icon={Cog}
      getText={machine => joinParts(machine.code, machine.name)}
      renderPicker={picker => <MachinePicker {...picker} />}
      {...props}
    />
  );
}

function MachinePicker({ title, value, onSelect, onClose }) {
  const { t } = useTranslation();
  const action = useCreateAction({
    module: 'machines',
    route: 'MachineForm',
    label: t('machines.create'),
    onOpen: onClose,
  });
  return (
    <SearchSheet
      title={title}
      useLookup={useMachineLookup}
      emptyState={{
        icon: Cog,
        title: t('pickers.noMachines'),
        hint: t('pickers.noMachinesHint'),
        action,
      }}
      onClose={onClose}
      renderItem={machine => (
        <OptionRow
          isSelected={machine.id === value?.id}
          title={machine.name}
          subtitle={machine.code}
          onPress={() => onSelect(machine)}
        />
      )}
    />
  );
}
