import {StyleSheet, View} from 'react-native';
import {spacing} from '../../app/styles/tokens';
import {CheckboxRow} from '../ui/CheckboxRow';
import {ValueComparison} from '../ui/ValueComparison';
import type {Proposal} from './proposals';

type Props = {
  proposal: Proposal;
  shortcutKey?: string;
  isSelected: boolean;
  onToggle: () => void;
};

export function ProposalRow({
  proposal,
  shortcutKey,
  isSelected,
  onToggle,
}: Props) {
  return (
    <View role="group" aria-label={proposal.label} style={styles.row}>
      <CheckboxRow
        label={proposal.label}
        shortcutKey={shortcutKey}
        isChecked={isSelected}
        onChange={onToggle}
      />
      <ValueComparison
        before={{label: 'Current', lines: proposal.currentLines}}
        after={{
          label: isSelected ? 'Proposed' : 'Proposed, left out',
          lines: proposal.proposedLines,
        }}
        isHighlighted={isSelected}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {paddingTop: spacing.xs, paddingBottom: spacing.lg},
});
