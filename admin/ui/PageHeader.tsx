import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ResourceType} from '../../app/common/resource';
import {spacing} from '../../app/styles/tokens';
import {AppText} from '../../app/ui/AppText';
import {ResourceTypeTile} from '../../app/ui/ResourceTypeTile';
import {Heading} from './Heading';
import {layoutStyles} from './layoutStyles';

type Props = {
  title: string;
  subtitle: string;
  resourceType?: ResourceType;
  /** Actions. */
  children?: ReactNode;
};

export function PageHeader({title, subtitle, resourceType, children}: Props) {
  return (
    <View style={layoutStyles.spacedRow}>
      <View style={styles.identity}>
        {resourceType && <ResourceTypeTile type={resourceType} />}
        <View style={layoutStyles.fill}>
          <Heading level={1}>{title}</Heading>
          <AppText color="textSecondary">{subtitle}</AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 320,
    flexDirection: 'row',
    gap: spacing.md,
  },
});
