import {useState} from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {useTranslation} from 'react-i18next';
import {formatLanguage} from '../../common/resourceFormat';
import {formatDayName} from '../../common/schedule/statusFormat';
import {joinParts} from '../../common/textFormat';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectFilters} from '../../redux/searchSelectors';
import {searchActions} from '../../redux/searchSlice';
import {useCurrentDate} from '../../services/useCurrentDate';
import {spacing} from '../../styles/tokens';
import {useIsWideLayout} from '../../styles/useIsWideLayout';
import {Chip} from '../../ui/Chip';
import {DayPicker} from './DayPicker';
import {LanguagePicker} from './LanguagePicker';

type Props = {isFloating: boolean};
type PickerName = keyof typeof PICKER_ICONS;

const PICKER_ICONS = {
  day: 'calendar-outline',
  language: 'language-outline',
} as const;

const CATEGORY_CHIPS = [
  {category: 'meals', icon: 'restaurant-outline'},
  {category: 'groceries', icon: 'basket-outline'},
  {category: 'kids', icon: 'happy-outline'},
] as const;

/** In a shorter window, several lines of chips would leave too little room for the list. */
const MIN_HEIGHT_FOR_WRAPPING = 560;

export function FilterChips({isFloating}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const today = useCurrentDate();
  const {height, fontScale} = useWindowDimensions();
  const isWrapped =
    useIsWideLayout() && height / fontScale >= MIN_HEIGHT_FOR_WRAPPING;
  const {
    isOpenNow = false,
    date,
    categories,
    language,
  } = useAppSelector(selectFilters);
  const [pickerName, setPickerName] = useState<PickerName>();
  const dayName = date && formatDayName(t, date, today);
  const languageName = language && formatLanguage(t, language);

  function getPickerChipProps(name: PickerName, value: string | undefined) {
    const title = t(`nearby.filters.${name}`);
    return {
      isFloating,
      // Without these two icons, the chips fit on two lines of the side panel.
      icon: isWrapped ? undefined : PICKER_ICONS[name],
      label: value ?? title,
      accessibilityLabel: joinParts([value, title], ', '),
      isSelected: value !== undefined,
      onPress() {
        Keyboard.dismiss();
        setPickerName(name);
      },
    };
  }

  const chips = (
    <View
      role="group"
      aria-label={t('nearby.filters.label')}
      style={[styles.chips, isWrapped && styles.wrapped]}>
      <Chip
        icon="time-outline"
        label={t('nearby.filters.openNow')}
        isSelected={isOpenNow}
        isFloating={isFloating}
        onPress={() => dispatch(searchActions.openNowToggled())}
      />
      <Chip role="button" {...getPickerChipProps('day', dayName)} />
      {CATEGORY_CHIPS.map(({category, icon}) => (
        <Chip
          key={category}
          icon={icon}
          label={t(`nearby.filters.${category}`)}
          isSelected={categories.includes(category)}
          isFloating={isFloating}
          onPress={() => dispatch(searchActions.categoryToggled(category))}
        />
      ))}
      <Chip role="button" {...getPickerChipProps('language', languageName)} />
    </View>
  );

  return (
    <View>
      {isWrapped ? (
        chips
      ) : (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}>
          {chips}
        </ScrollView>
      )}
      {pickerName === 'day' && (
        <DayPicker onClose={() => setPickerName(undefined)} />
      )}
      {pickerName === 'language' && (
        <LanguagePicker onClose={() => setPickerName(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: 6,
    paddingBottom: spacing.sm,
  },
  wrapped: {flexWrap: 'wrap'},
});
