import type {StyleProp, TextStyle} from 'react-native';
import {AppText} from '../../app/ui/AppText';

type Props = {level: 1 | 2; children: string; style?: StyleProp<TextStyle>};

export function Heading({level, ...textProps}: Props) {
  return (
    <AppText
      {...textProps}
      role="heading"
      aria-level={level}
      variant={level === 1 ? 'title' : 'subheading'}
    />
  );
}
