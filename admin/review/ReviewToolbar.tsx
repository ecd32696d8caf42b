import {StyleSheet, View} from 'react-native';
import {spacing} from '../../app/styles/tokens';
import {TextButton} from '../../app/ui/TextButton';
import {layoutStyles, PAGE_MAX_WIDTH} from '../ui/layoutStyles';
import {StepButton} from './StepButton';

type Props = {
  previousId?: string;
  nextId?: string;
  hasQueueButton: boolean;
  /** An undefined `serverId` returns to the queue. */
  onOpen: (serverId: string | undefined) => void;
};

export function ReviewToolbar({
  previousId,
  nextId,
  hasQueueButton,
  onOpen,
}: Props) {
  return (
    <View style={styles.toolbar}>
      <View style={layoutStyles.fill}>
        {hasQueueButton && (
          <TextButton
            icon="chevron-back"
            label="Queue"
            onPress={() => onOpen(undefined)}
          />
        )}
      </View>
      <StepButton
        label="Previous"
        shortcutKey="k"
        isEnabled={Boolean(previousId)}
        onPress={() => onOpen(previousId)}
      />
      <StepButton
        label="Next"
        shortcutKey="j"
        isEnabled={Boolean(nextId)}
        onPress={() => onOpen(nextId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: PAGE_MAX_WIDTH,
    paddingHorizontal: spacing.sm,
  },
});
