import {SWITCH_OPTIONS, type Switches, type SwitchName} from '../switches';

const FIELDS: {name: SwitchName; label: string}[] = [
  {name: 'position', label: 'Position'},
  {name: 'location', label: 'Location'},
  {name: 'network', label: 'Network'},
  {name: 'clock', label: 'Clock'},
  {name: 'otherApps', label: 'Other apps'},
  {name: 'language', label: 'Language'},
  {name: 'textSize', label: 'Text size'},
  {name: 'theme', label: 'Theme'},
  {name: 'device', label: 'Device'},
];

type Props = {
  switches: Switches;
  onChange: (name: SwitchName, value: string) => void;
};

export function SwitchFields({switches, onChange}: Props) {
  return FIELDS.map(({name, label}) => (
    <label key={name}>
      {label}
      <select
        value={switches[name]}
        onChange={event => onChange(name, event.target.value)}>
        {Object.entries(SWITCH_OPTIONS[name]).map(([value, optionLabel]) => (
          <option key={value} value={value}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  ));
}
