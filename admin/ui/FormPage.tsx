import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDeviceServices} from '../../app/services/device/useDeviceServices';
import {spacing} from '../../app/styles/tokens';
import {ScreenFooter} from '../../app/ui/ScreenFooter';
import {layoutStyles, PAGE_MAX_WIDTH} from './layoutStyles';

type Props = {
  children: ReactNode;
  actions: ReactNode;
  /** Shown above `actions`, where it is visible at any scroll position. */
  notice?: ReactNode;
};

/** A page whose buttons stay visible below the scrolling content. */
export function FormPage({children, actions, notice}: Props) {
  const {FormContainer} = useDeviceServices();
  return (
    <FormContainer
      contentContainerStyle={layoutStyles.page}
      footer={
        <ScreenFooter>
          <View style={styles.footerContent}>
            {notice}
            <View style={layoutStyles.row}>{actions}</View>
          </View>
        </ScreenFooter>
      }>
      {children}
    </FormContainer>
  );
}

const styles = StyleSheet.create({
  footerContent: {
    flex: 1,
    gap: spacing.md,
    maxWidth: PAGE_MAX_WIDTH - 2 * spacing.lg,
    marginHorizontal: 'auto',
  },
});
