import {useEffect, useRef, useState} from 'react';
import {TextInput, useWindowDimensions, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDebouncedCallback} from 'use-debounce';
import {
  MAX_SEARCH_TEXT_LENGTH,
  MIN_COMPLETION_TEXT_LENGTH,
} from '../../config/search';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectNeedsSearchText} from '../../redux/searchSelectors';
import {searchActions} from '../../redux/searchSlice';
import {searchByText} from '../../redux/searchThunks';
import type {GeocodeResult} from '../../services/api/apiTypes';
import {useDeviceServices} from '../../services/device/useDeviceServices';
import {
  radii,
  shadows,
  spacing,
  TOUCH_TARGET_SIZE,
  typography,
} from '../../styles/tokens';
import {useIsWideLayout} from '../../styles/useIsWideLayout';
import {createStylesHook, useTheme} from '../../styles/useTheme';
import {Icon} from '../../ui/Icon';
import {IconButton} from '../../ui/IconButton';
import {CompletionList} from './CompletionList';
import {MyLocationButton} from './MyLocationButton';
import {useBackPress} from './useBackPress';

type Props = {isFloating: boolean};

/** Time for the focus to move from the input to a completion without closing the completions. */
const BLUR_DELAY_MS = 250;

/** A placeholder cannot wrap. */
const MIN_WIDTH_FOR_FULL_LABEL = 360;

export function SearchField({isFloating}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const {width, fontScale} = useWindowDimensions();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {MapView} = useDeviceServices();
  const isMapVisible = (useIsWideLayout() && MapView !== null) || isFloating;
  const inputRef = useRef<TextInput>(null);
  const text = useAppSelector(state => state.search.text);
  const needsText = useAppSelector(selectNeedsSearchText);
  const [isEditing, setIsEditing] = useState(false);
  const stopEditingLater = useDebouncedCallback(
    () => setIsEditing(false),
    BLUR_DELAY_MS,
  );
  const trimmedText = text.trim();
  const hasCompletions =
    isEditing && trimmedText.length >= MIN_COMPLETION_TEXT_LENGTH;
  useBackPress(hasCompletions, stopEditing);

  useEffect(() => {
    if (needsText && navigation.isFocused()) {
      inputRef.current?.focus();
    }
  }, [navigation, needsText]);

  function stopEditing() {
    setIsEditing(false);
    inputRef.current?.blur();
  }

  function changeText(nextText: string) {
    setIsEditing(true);
    dispatch(searchActions.textChanged(nextText));
  }

  function clearText() {
    changeText('');
    inputRef.current?.focus();
  }

  function submitText() {
    setIsEditing(false);
    if (trimmedText) {
      dispatch(searchByText(text));
    }
  }

  function selectCompletion(completion: GeocodeResult) {
    stopEditing();
    dispatch(searchActions.geocodeSucceeded(completion));
  }

  return (
    <View
      onFocus={stopEditingLater.cancel}
      onBlur={stopEditingLater}
      style={[styles.container, isFloating && styles.floating]}>
      <View style={styles.field}>
        <TextInput
          ref={inputRef}
          role="searchbox"
          aria-label={t('map.search.label')}
          placeholder={t(
            width / fontScale < MIN_WIDTH_FOR_FULL_LABEL
              ? 'map.search.shortLabel'
              : 'map.search.label',
          )}
          placeholderTextColor={colors.textSecondary}
          value={text}
          maxLength={MAX_SEARCH_TEXT_LENGTH}
          enterKeyHint="search"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          onChangeText={changeText}
          onSubmitEditing={submitText}
          onKeyPress={({nativeEvent}) =>
            nativeEvent.key === 'Escape' && setIsEditing(false)
          }
          style={[
            styles.input,
            (text !== '' || !isMapVisible) && styles.inputWithButton,
          ]}
        />
        <View style={styles.searchIcon}>
          <Icon name="search-outline" color="textSecondary" />
        </View>
        {text ? (
          <IconButton
            icon="close-circle"
            iconSize={20}
            color="textSecondary"
            accessibilityLabel={t('map.search.clear')}
            onPress={clearText}
            style={styles.button}
          />
        ) : (
          !isMapVisible && <MyLocationButton style={styles.button} />
        )}
      </View>
      {hasCompletions && (
        <CompletionList text={trimmedText} onSelect={selectCompletion} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  container: {
    flexShrink: 1,
    marginHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.neutralSurface,
  },
  floating: {backgroundColor: colors.surface, boxShadow: shadows.floating},
  field: {justifyContent: 'center'},
  // The input fills the field, so that a press anywhere focuses it and the focus ring surrounds it all.
  input: {
    minHeight: 52,
    paddingLeft: 44,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  inputWithButton: {paddingRight: TOUCH_TARGET_SIZE},
  searchIcon: {position: 'absolute', left: 14, pointerEvents: 'none'},
  button: {position: 'absolute', right: 0},
}));
