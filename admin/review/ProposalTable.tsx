import {RowGroup} from '../../app/ui/RowGroup';
import type {RowName} from '../resources/fieldRows';
import {ProposalRow} from './ProposalRow';
import type {Proposal} from './proposals';

type Props = {
  proposals: Proposal[];
  excludedNames: RowName[];
  onToggle: (name: RowName) => void;
};

const SHORTCUT_KEYS = [...'123456789'];

export function ProposalTable({proposals, excludedNames, onToggle}: Props) {
  return (
    <RowGroup>
      {proposals.map((proposal, index) => (
        <ProposalRow
          key={proposal.name}
          proposal={proposal}
          shortcutKey={SHORTCUT_KEYS.at(index)}
          isSelected={!excludedNames.includes(proposal.name)}
          onToggle={() => onToggle(proposal.name)}
        />
      ))}
    </RowGroup>
  );
}
