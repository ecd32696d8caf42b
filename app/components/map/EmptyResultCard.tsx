import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {radii, spacing} from '../../styles/tokens';
import {createStylesHook} from '../../styles/useTheme';
import {AppText} from '../../ui/AppText';
import {Icon} from '../../ui/Icon';
import {TextButton} from '../../ui/TextButton';
import {useAnnouncement} from '../../ui/useAnnouncement';
import {formatUnknownHoursCount} from '../nearby/listItems';
import {NextSteps} from '../nearby/NextSteps';
import type {EmptyResult} from '../nearby/useEmptyResult';
import {FloatingPanel} from './FloatingPanel';
import {OpeningNextRow} from './OpeningNextRow';
import {useSearchResults} from './useSearchResults';

type Props = EmptyResult & {onShowList: () => void};

/** A compact form of the list's empty state, which leaves the search center in view. */
export function EmptyResultCard({icon, title, message, onShowList}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const results = useSearchResults();
  useAnnouncement(title);
  return (
    <FloatingPanel>
      <View style={styles.content}>
        <View style={styles.header}>
          <View style={styles.iconDisc}>
            <Icon name={icon} size={22} color="accent" />
          </View>
          <AppText role="heading" variant="subheading" style={styles.title}>
            {title}
          </AppText>
        </View>
        {message ? (
          <AppText
            variant="detail"
            color="textSecondary"
            style={styles.message}>
            {message}
          </AppText>
        ) : null}
        {results.status === 'nothingOpen' && (
          <View>
            {results.openingNext.map(resource => (
              <OpeningNextRow key={resource.id} resource={resource} />
            ))}
            {results.withUnknownHours.length > 0 && (
              <TextButton
                icon="list-outline"
                label={formatUnknownHoursCount(t, results)}
                onPress={onShowList}
              />
            )}
          </View>
        )}
        <NextSteps />
      </View>
    </FloatingPanel>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  content: {gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.sm},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  iconDisc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: radii.pill,
    backgroundColor: colors.accentSurface,
  },
  title: {flex: 1},
  message: {marginBottom: spacing.xs},
}));
