import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../app/styles/tokens';
import {Card} from '../../app/ui/Card';
import {Heading} from './Heading';

type Props = {title: string; children: ReactNode};

export function TitledCard({title, children}: Props) {
  return (
    <Card role="region" aria-label={title} style={styles.card}>
      <Heading level={2}>{title}</Heading>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
});
