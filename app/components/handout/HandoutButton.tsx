import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {handoutOpened, type HandoutSource} from '../../redux/handoutSlice';
import {useAppDispatch} from '../../redux/hooks';
import {useDeviceServices} from '../../services/device/useDeviceServices';
import {TextButton} from '../../ui/TextButton';

/** Without `resources`, the handout is picked from the saved ones. */
export function HandoutButton({resources, scope}: HandoutSource) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {printHandout} = useDeviceServices();

  function openHandout() {
    dispatch(handoutOpened({resources, scope}));
    navigation.navigate('Handout');
  }

  return (
    <TextButton
      icon={printHandout ? 'print-outline' : 'share-outline'}
      label={t('handout.open')}
      accessibilityLabel={t('handout.openLabel')}
      onPress={openHandout}
    />
  );
}
