import {useTranslation} from 'react-i18next';
import {formatPhone} from '../../common/resourceFormat';
import {
  COMMUNITY_HELPLINE_NUMBER,
  HUNGER_HOTLINE_NUMBERS,
} from '../../config/helplines';
import {useAppSelector} from '../../redux/hooks';
import {selectLanguage} from '../../redux/settingsSlice';
import {useExternalActions} from '../../ui/useExternalActions';

export function useHelplines() {
  const {t} = useTranslation();
  const {callPhone} = useExternalActions();
  const hotlineNumber = HUNGER_HOTLINE_NUMBERS[useAppSelector(selectLanguage)];
  return {
    helplineLabel: t('help.callHelpline', {number: COMMUNITY_HELPLINE_NUMBER}),
    hotlineDetails: t('help.hotlineDetails', {
      number: formatPhone(hotlineNumber),
    }),
    callHelpline: () => callPhone(COMMUNITY_HELPLINE_NUMBER),
    callHotline: () => callPhone(hotlineNumber),
  };
}
