import {View} from 'react-native';
import {formatDistanceToNowStrict} from 'date-fns';
import {useTranslation} from 'react-i18next';
import {formatFieldLabel} from '../../app/components/resourceForm/fieldFormat';
import {listChangedFields} from '../../app/components/resourceForm/resourceFields';
import {joinParts} from '../../app/common/textFormat';
import {
  fixedColors,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
} from '../../app/styles/tokens';
import {createStylesHook} from '../../app/styles/useTheme';
import {AppText} from '../../app/ui/AppText';
import {Badge} from '../../app/ui/Badge';
import type {ReviewSuggestion} from '../api/adminTypes';
import {buildOpenAction} from '../routes';
import {layoutStyles} from '../ui/layoutStyles';
import {ScreenLink} from '../ui/ScreenLink';

type Props = {
  suggestion: ReviewSuggestion;
  isNewResource: boolean;
  isOpen: boolean;
};

function scrollIntoView(element: HTMLElement | null): void {
  element?.scrollIntoView({block: 'nearest'});
}

export function QueueRow({
  suggestion: {serverId, changes, flags, note, createdAt},
  isNewResource,
  isOpen,
}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const summary = joinParts(
    [
      ...listChangedFields(changes).map(name => formatFieldLabel(t, name)),
      (changes.lat ?? changes.lng) !== undefined && 'Pin',
      note !== null && flags.length === 0 && 'Note',
    ],
    ', ',
  );
  return (
    <div ref={isOpen ? scrollIntoView : undefined}>
      <ScreenLink
        action={buildOpenAction('Review', {serverId})}
        isCurrent={isOpen}
        style={[styles.row, isOpen && styles.openRow]}>
        <View style={[layoutStyles.row, layoutStyles.fill]}>
          {flags.map(flag => (
            <Badge
              key={flag}
              tone="danger"
              icon="warning"
              label={t(`suggestions.form.flags.${flag}`)}
            />
          ))}
          {isNewResource && (
            <Badge tone="success" icon="add" label="New site" />
          )}
          {!isNewResource && summary !== '' && (
            <AppText variant="detail" numberOfLines={2}>
              {summary}
            </AppText>
          )}
        </View>
        <AppText variant="caption" color="textSecondary">
          {formatDistanceToNowStrict(createdAt)}
        </AppText>
      </ScreenLink>
    </div>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: fixedColors.transparent,
    borderRadius: radii.card - spacing.xs,
  },
  openRow: {borderColor: colors.accent, backgroundColor: colors.accentSurface},
}));
