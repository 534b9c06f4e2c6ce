import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useServices } from '../../services/ServicesContext';
import { formatDate } from '../../utils/dates';
import { PickerField } from './PickerField';

/** A date as "yyyy-MM-dd", chosen in the platform's picker. */
export function DateField(props) {
  const { DateTimePicker } = useServices();
  return (
    <PickerField
      icon={Calendar}
      getText={date => formatDate(date)}
      renderPicker={picker => <DateTimePicker mode="date" {...picker} />}
      {...props}
    />
  );
}

/** A time of day as "HH:mm", chosen in the platform's picker. */
export function TimeField(props) {
  const { DateTimePicker } = useServices();
  return (
    <PickerField
      icon={Clock}
      getText={time => time}
      renderPicker={picker => <DateTimePicker mode="time" {...picker} />}
      {...props}
    />
  );
}
