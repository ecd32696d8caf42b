import {formatISO} from 'date-fns/formatISO';
import type {DateRange} from '../../../common/resource';
import {useDeviceServices} from '../../../services/device/useDeviceServices';
import {TextButton} from '../../../ui/TextButton';

type Props = {label: string; onAdd: (range: DateRange) => void};

/** Adds a range that covers today. */
export function AddDateRangeButton({label, onAdd}: Props) {
  const {clock} = useDeviceServices();

  function addRange() {
    const today = formatISO(clock.getTime(), {representation: 'date'});
    onAdd({startDate: today, endDate: today});
  }

  return (
    <TextButton icon="add-circle-outline" label={label} onPress={addRange} />
  );
}
