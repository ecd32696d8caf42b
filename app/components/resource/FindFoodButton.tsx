import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../ui/Button';

export function FindFoodButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="map-outline"
      label={t('resource.findFood')}
      onPress={() => navigation.navigate('Tabs', {screen: 'Map'}, {pop: true})}
    />
  );
}
