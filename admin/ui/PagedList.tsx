import {useRef, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../app/styles/tokens';
import {AppText} from '../../app/ui/AppText';
import {Button} from '../../app/ui/Button';
import {layoutStyles} from './layoutStyles';

type Props = {
  page: number;
  hasNextPage: boolean;
  onPageChange: (page: number) => void;
  children: ReactNode;
};

export function PagedList({page, hasNextPage, onPageChange, children}: Props) {
  const startRef = useRef<View>(null);

  function openPage(nextPage: number) {
    onPageChange(nextPage);
    // Scrolls to the first row, and makes it the next tab stop.
    startRef.current?.focus();
  }

  return (
    <View>
      <View ref={startRef} tabIndex={-1} />
      <View style={styles.list}>
        {children}
        {(page > 1 || hasNextPage) && (
          <View style={layoutStyles.spacedRow}>
            <Button
              variant="secondary"
              label="Previous"
              accessibilityLabel="Previous page"
              isDisabled={page === 1}
              onPress={() => openPage(page - 1)}
            />
            <AppText variant="detail" color="textSecondary">
              Page {page}
            </AppText>
            <Button
              variant="secondary"
              label="Next"
              accessibilityLabel="Next page"
              isDisabled={!hasNextPage}
              onPress={() => openPage(page + 1)}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.md},
});
