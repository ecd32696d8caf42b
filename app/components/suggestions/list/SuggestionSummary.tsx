import {useTranslation} from 'react-i18next';
import {EMPTY_ADDRESS} from '../../../common/resource';
import {formatAddress} from '../../../common/resourceFormat';
import type {EditSuggestion} from '../../../common/suggestion';
import {AppText} from '../../../ui/AppText';
import {listChangedFields} from '../../resourceForm/resourceFields';
import {FieldChange} from './FieldChange';

type Props = {suggestion: EditSuggestion};

/** One line for each flag and each changed field, then the note. */
export function SuggestionSummary({
  suggestion: {original, changes, flags, note},
}: Props) {
  const {t} = useTranslation();
  return (
    <>
      {flags.map(flag => (
        <AppText key={flag}>{t(`suggestions.summary.${flag}`)}</AppText>
      ))}
      {original ? (
        listChangedFields(changes).map(name => (
          <FieldChange
            key={name}
            name={name}
            original={original}
            changes={changes}
          />
        ))
      ) : (
        <AppText>
          {t('suggestions.summary.newResource', {
            address: formatAddress({...EMPTY_ADDRESS, ...changes.address}),
          })}
        </AppText>
      )}
      {note ? <AppText>“{note}”</AppText> : null}
    </>
  );
}
