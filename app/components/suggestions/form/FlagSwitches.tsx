import {useTranslation} from 'react-i18next';
import {
  SUGGESTION_FLAGS,
  type SuggestionFlag,
} from '../../../common/suggestion';
import {RowGroup} from '../../../ui/RowGroup';
import {SwitchRow} from '../../../ui/SwitchRow';
import {toggleItem} from '../../resourceForm/listUpdates';

type Props = {
  flags: SuggestionFlag[];
  onChange: (flags: SuggestionFlag[]) => void;
};

const icons = {
  closed: 'close-circle-outline',
  not_free: 'pricetag-outline',
} as const;

export function FlagSwitches({flags, onChange}: Props) {
  const {t} = useTranslation();
  return (
    <RowGroup>
      {SUGGESTION_FLAGS.map(flag => (
        <SwitchRow
          key={flag}
          icon={icons[flag]}
          label={t(`suggestions.form.flags.${flag}`)}
          isOn={flags.includes(flag)}
          onChange={() => onChange(toggleItem(flags, flag).sort())}
        />
      ))}
    </RowGroup>
  );
}
