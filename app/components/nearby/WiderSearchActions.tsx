import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {MAX_SEARCH_SPAN_KM} from '../../config/search';
import {useAppDispatch} from '../../redux/hooks';
import {searchActions} from '../../redux/searchSlice';
import {spacing} from '../../styles/tokens';
import {Button} from '../../ui/Button';
import {TextButton} from '../../ui/TextButton';
import {HelplineButtons} from '../help/HelplineButtons';
import {useSearchSpan} from './useSearchSpan';

type Props = {status: 'found' | 'noResults' | 'noMatches' | 'nothingOpen'};

export function WiderSearchActions({status}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {widerSpanKm, maxRadiusText} = useSearchSpan();
  const hasResults = status === 'found';
  // In a rural area, doubling takes five presses to reach the limit.
  const offersLimit =
    (status === 'noResults' || status === 'noMatches') &&
    widerSpanKm !== undefined &&
    widerSpanKm < MAX_SEARCH_SPAN_KM;

  return (
    <View>
      <View style={styles.buttons}>
        {widerSpanKm !== undefined && (
          <Button
            variant={hasResults ? 'secondary' : 'primary'}
            label={t('nearby.widen')}
            onPress={() => dispatch(searchActions.searchWidened(widerSpanKm))}
          />
        )}
        {status === 'noMatches' && (
          <Button
            variant="neutral"
            label={t('nearby.filters.clear')}
            onPress={() => dispatch(searchActions.filtersCleared())}
          />
        )}
        {(!hasResults || !widerSpanKm) && (
          <HelplineButtons isPrimary={!hasResults && !widerSpanKm} />
        )}
      </View>
      <View style={styles.links}>
        {offersLimit && (
          <TextButton
            icon="expand-outline"
            color="textSecondary"
            label={t('nearby.widenToLimit', {radius: maxRadiusText})}
            onPress={() =>
              dispatch(searchActions.searchWidened(MAX_SEARCH_SPAN_KM))
            }
          />
        )}
        {(hasResults || status === 'noResults') && (
          <TextButton
            icon="add-circle-outline"
            color="textSecondary"
            label={t('suggestions.titles.add')}
            onPress={() => navigation.navigate('AddResource')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {gap: spacing.sm},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: spacing.md,
  },
});
