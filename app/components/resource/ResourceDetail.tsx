import {StyleSheet, View} from 'react-native';
import type {Resource} from '../../common/resource';
import {spacing} from '../../styles/tokens';
import {ContactCard} from './ContactCard';
import {DetailFrame} from './DetailFrame';
import {HoursCard} from './HoursCard';
import {ResourceFooter} from './ResourceFooter';
import {ResourceHeader} from './ResourceHeader';
import {ResourceNotices} from './ResourceNotices';

type Props = {resource: Resource; isUnlisted: boolean; isOffline: boolean};

export function ResourceDetail({resource, isUnlisted, isOffline}: Props) {
  return (
    <DetailFrame resource={resource}>
      <ResourceHeader resource={resource}>
        <ResourceNotices
          resource={resource}
          isUnlisted={isUnlisted}
          isOffline={isOffline}
        />
      </ResourceHeader>
      <View style={styles.sections}>
        <HoursCard resource={resource} />
        <ContactCard resource={resource} />
        <ResourceFooter resource={resource} />
      </View>
    </DetailFrame>
  );
}

const styles = StyleSheet.create({
  sections: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
