import {buildPhoneUrl} from '../../app/common/links';
import {formatPhone} from '../../app/common/resourceFormat';
import {useDeviceServices} from '../../app/services/device/useDeviceServices';
import {TextButton} from '../../app/ui/TextButton';

type Props = {phone: string};

export function PhoneButton({phone}: Props) {
  const {links} = useDeviceServices();
  return (
    <TextButton
      icon="call-outline"
      label={formatPhone(phone)}
      onPress={() => links.openUrl(buildPhoneUrl(phone))}
    />
  );
}
