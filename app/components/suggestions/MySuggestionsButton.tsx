import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../ui/Button';

type Props = {variant: 'primary' | 'secondary'};

/** Returns to My suggestions, or replaces the current screen with it. */
export function MySuggestionsButton({variant}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant={variant}
      label={t('suggestions.openList')}
      onPress={() => navigation.dispatch(StackActions.popTo('MySuggestions'))}
    />
  );
}
