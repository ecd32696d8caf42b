import {useNavigation} from '@react-navigation/native';
import type {Resource} from '../../app/common/resource';
import {TextButton} from '../../app/ui/TextButton';
import {LocationCard} from '../resources/LocationCard';
import {buildOpenAction} from '../routes';

type Props = {resource: Resource; hasMap: boolean};

export function CurrentResourceCard({resource, hasMap}: Props) {
  const navigation = useNavigation();
  return (
    <LocationCard resource={resource} hasMap={hasMap}>
      <TextButton
        icon="document-text-outline"
        label="Whole listing"
        onPress={() =>
          navigation.dispatch(
            buildOpenAction('Resource', {resourceId: resource.id}),
          )
        }
      />
    </LocationCard>
  );
}
