import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  formatLanguage,
  getPrimaryLanguage,
} from '../../../common/resourceFormat';
import {LANGUAGES} from '../../../config/languages';
import {BottomSheet} from '../../../ui/BottomSheet';
import {Chip} from '../../../ui/Chip';
import {OptionRow} from '../../../ui/OptionRow';
import {toggleItem} from '../listUpdates';
import {useResourceField} from '../useResourceField';
import {ChipRow} from './ChipRow';
import {FieldGroup} from './FieldGroup';

/** `languages` followed by the other `listedTags`. A listed regional tag, such as `es-MX`, replaces its language. */
function listOptions(
  languages: readonly string[],
  listedTags: readonly string[],
): string[] {
  const tags = languages.map(
    language =>
      listedTags.find(tag => getPrimaryLanguage(tag) === language) ?? language,
  );
  return [...new Set([...tags, ...listedTags])];
}

export function LanguagesField() {
  const {t} = useTranslation();
  const {
    value,
    originalValue = [],
    setValue,
    fieldProps,
  } = useResourceField('languages');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function buildOptions(languages: readonly string[]) {
    return listOptions(languages, [...originalValue, ...value]).map(tag => ({
      tag,
      label: formatLanguage(t, tag),
      isSelected: value.includes(tag),
      onPress: () => setValue(toggleItem(value, tag)),
    }));
  }

  return (
    <FieldGroup {...fieldProps}>
      <ChipRow>
        {buildOptions(LANGUAGES).map(({tag, ...option}) => (
          <Chip key={tag} {...option} />
        ))}
        <Chip
          role="button"
          label={t('resourceForm.moreLanguages')}
          isSelected={false}
          onPress={() => setIsPickerOpen(true)}
        />
      </ChipRow>
      {isPickerOpen && (
        <BottomSheet
          title={fieldProps.label}
          onClose={() => setIsPickerOpen(false)}>
          {buildOptions(
            Object.keys(t('vocabulary.languages', {returnObjects: true})),
          )
            .sort((first, second) => first.label.localeCompare(second.label))
            .map(({tag, ...option}) => (
              <OptionRow key={tag} role="checkbox" {...option} />
            ))}
        </BottomSheet>
      )}
    </FieldGroup>
  );
}
