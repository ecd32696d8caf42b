import type {PropsWithChildren} from 'react';
import {ScrollView} from 'react-native';
import {layoutStyles} from './layoutStyles';

export function Page({children}: PropsWithChildren) {
  return (
    <ScrollView contentContainerStyle={layoutStyles.page}>
      {children}
    </ScrollView>
  );
}
