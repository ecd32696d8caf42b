import {Icon} from './Icon';
import {ListRow} from './ListRow';

const icons = {
  radio: {selected: 'radio-button-on', unselected: 'radio-button-off'},
  checkbox: {selected: 'checkbox', unselected: 'square-outline'},
} as const;

type Props = {
  role: keyof typeof icons;
  label: string;
  isSelected: boolean;
  onPress: () => void;
  description?: string;
  value?: string;
};

export function OptionRow({role, isSelected, ...rowProps}: Props) {
  const {selected, unselected} = icons[role];
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      accessory={
        <Icon
          name={isSelected ? selected : unselected}
          size={24}
          color={isSelected ? 'accent' : 'inputBorder'}
        />
      }
    />
  );
}
