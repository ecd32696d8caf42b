import {Image} from 'react-native';
import appIcon from '../../assets/images/app-icon.png';

type Props = {size: number};

export function AppLogo({size}: Props) {
  return (
    <Image
      aria-hidden
      source={appIcon}
      style={{width: size, height: size, borderRadius: size / 4}}
    />
  );
}
