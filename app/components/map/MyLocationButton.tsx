import {Keyboard, type StyleProp, type ViewStyle} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../../redux/hooks';
import {recenterOnUser} from '../../redux/searchThunks';
import {IconButton} from '../../ui/IconButton';

type Props = {isFloating?: boolean; style?: StyleProp<ViewStyle>};

export function MyLocationButton(props: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <IconButton
      {...props}
      icon="locate-outline"
      accessibilityLabel={t('map.myLocation')}
      onPress={() => {
        Keyboard.dismiss();
        dispatch(recenterOnUser());
      }}
    />
  );
}
