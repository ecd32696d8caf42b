import {Icon} from './Icon';

const icons = {
  radio: {selected: 'radio-button-on', unselected: 'radio-button-off'},
  checkbox: {selected: 'checkbox', unselected: 'square-outline'},
} as const;

export type SelectionProps = {role: keyof typeof icons; isSelected: boolean};

export function SelectionIcon({role, isSelected}: SelectionProps) {
  const {selected, unselected} = icons[role];
  return (
    <Icon
      name={isSelected ? selected : unselected}
      size={24}
      color={isSelected ? 'accent' : 'inputBorder'}
    />
  );
}
