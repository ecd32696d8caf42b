import {memo} from 'react';
import type {Resource} from '../../common/resource';
import type {StatusScope} from '../../common/schedule/statusFormat';
import {radii, shadows, spacing} from '../../styles/tokens';
import {createStylesHook} from '../../styles/useTheme';
import {Touchable} from '../../ui/Touchable';
import {ResourceSummary} from './ResourceSummary';

type Props = {
  resource: Resource;
  onPress: (resource: Resource) => void;
  /** Called when the pointer or the keyboard focus enters the card. */
  onHighlight?: (resource: Resource) => void;
  isHighlighted?: boolean;
  scope?: StatusScope;
};

export const ResourceCard = memo(function ResourceCardContent({
  resource,
  onPress,
  onHighlight,
  isHighlighted,
  scope,
}: Props) {
  const styles = useResourceCardStyles();
  return (
    <Touchable
      onPress={() => onPress(resource)}
      onHoverIn={() => onHighlight?.(resource)}
      onFocus={() => onHighlight?.(resource)}
      style={[styles.card, isHighlighted && styles.highlighted]}>
      <ResourceSummary resource={resource} scope={scope} />
    </Touchable>
  );
});

export const useResourceCardStyles = createStylesHook(({colors}) => ({
  card: {
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  highlighted: {borderColor: colors.brand},
}));
