import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {spacing} from '../styles/tokens';
import {SkeletonCard} from './SkeletonCard';

export function SkeletonList() {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}>
      <SkeletonCard />
      <SkeletonCard />
      <SkeletonCard />
      <SkeletonCard />
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.md},
});
