import {ChipRow} from '../../app/components/resourceForm/fields/ChipRow';
import {Chip} from '../../app/ui/Chip';

type Props<Value> = {
  accessibilityLabel: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
};

export function ChipGroup<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: Props<Value>) {
  return (
    <ChipRow role="radiogroup" aria-label={accessibilityLabel}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
