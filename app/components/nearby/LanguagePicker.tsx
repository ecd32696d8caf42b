import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {formatLanguage} from '../../common/resourceFormat';
import {filterBySchedule} from '../../common/search/filters';
import {countLanguages} from '../../common/search/resultLists';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectFilters} from '../../redux/searchSelectors';
import {searchActions} from '../../redux/searchSlice';
import {useCurrentTime} from '../../services/useCurrentTime';
import {spacing} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {BottomSheet} from '../../ui/BottomSheet';
import {LoadingIndicator} from '../../ui/LoadingIndicator';
import {OptionRow} from '../../ui/OptionRow';
import {useResourceSearch} from '../map/useResourceSearch';

type Props = {onClose: () => void};

/** Offers the languages of the current search without its language filter. */
export function LanguagePicker({onClose}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {language: selectedLanguage, ...otherFilters} =
    useAppSelector(selectFilters);
  const search = useResourceSearch(otherFilters);
  const resources = filterBySchedule(
    search.resources,
    otherFilters,
    useCurrentTime(),
  );
  const unlistedCount = resources.filter(
    ({languages}) => languages.length === 0,
  ).length;
  const counts = countLanguages(resources);
  if (selectedLanguage && !counts.has(selectedLanguage) && !search.isLoading) {
    counts.set(selectedLanguage, 0);
  }
  const title = t('nearby.languagePicker.title');

  function selectLanguage(language: string | undefined) {
    dispatch(searchActions.languageSelected(language));
    onClose();
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      {unlistedCount > 0 && (
        <AppText variant="detail" color="textSecondary" style={styles.note}>
          {t('nearby.languagePicker.unlisted', {count: unlistedCount})}
        </AppText>
      )}
      {resources.length === 0 && !search.isLoading && (
        <AppText variant="detail" color="textSecondary" style={styles.note}>
          {t('nearby.languagePicker.noSites')}
        </AppText>
      )}
      <View role="radiogroup" aria-label={title}>
        <OptionRow
          role="radio"
          label={t('nearby.languagePicker.any')}
          isSelected={selectedLanguage === undefined}
          onPress={() => selectLanguage(undefined)}
        />
        {[...counts].map(([language, count]) => (
          <OptionRow
            key={language}
            role="radio"
            label={formatLanguage(t, language)}
            value={t('nearby.siteCount', {count})}
            isSelected={language === selectedLanguage}
            onPress={() => selectLanguage(language)}
          />
        ))}
      </View>
      {search.isLoading && (
        <View style={styles.loading}>
          <LoadingIndicator />
        </View>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  note: {marginBottom: spacing.sm},
  loading: {height: 112},
});
