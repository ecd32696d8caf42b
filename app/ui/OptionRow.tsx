import {ListRow} from './ListRow';
import {SelectionIcon, type SelectionProps} from './SelectionIcon';

type Props = SelectionProps & {
  label: string;
  onPress: () => void;
  description?: string;
  value?: string;
};

export function OptionRow({role, isSelected, ...rowProps}: Props) {
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      accessory={<SelectionIcon role={role} isSelected={isSelected} />}
    />
  );
}
