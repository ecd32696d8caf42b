import type {Resource} from '../../common/resource';
import type {StatusScope} from '../../common/schedule/statusFormat';
import {SelectionIcon} from '../../ui/SelectionIcon';
import {Touchable} from '../../ui/Touchable';
import {useResourceCardStyles} from '../resource/ResourceCard';
import {ResourceSummary} from '../resource/ResourceSummary';

type Props = {
  resource: Resource;
  scope?: StatusScope;
  isSelected: boolean;
  onToggle: (resource: Resource) => void;
};

export function HandoutRow({resource, scope, isSelected, onToggle}: Props) {
  const styles = useResourceCardStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => onToggle(resource)}
      style={[styles.card, isSelected && styles.highlighted]}>
      <ResourceSummary
        resource={resource}
        scope={scope}
        leading={<SelectionIcon role="checkbox" isSelected={isSelected} />}
      />
    </Touchable>
  );
}
