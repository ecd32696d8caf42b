import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {spacing} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Icon} from '../../ui/Icon';
import {Touchable} from '../../ui/Touchable';
import type {Section} from './formSections';
import {ResourceField} from './ResourceField';
import {SectionSummary} from './SectionSummary';
import type {ResourceForm} from './useResourceForm';

type Props = {form: ResourceForm; section: Section};

export function FormSection({form, section}: Props) {
  const {t} = useTranslation();
  const isExpanded = form.expandedSections.includes(section.name);
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => form.toggleSection(section.name)}
        style={styles.header}>
        {!isExpanded && (
          <Icon name={section.icon} size={22} color="textSecondary" />
        )}
        <View style={styles.headerText}>
          <AppText
            variant={isExpanded ? 'subheading' : 'body'}
            style={styles.title}>
            {t(`resourceForm.sections.${section.name}`)}
          </AppText>
          {!isExpanded && <SectionSummary form={form} section={section} />}
        </View>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={18}
          color="textSecondary"
        />
      </Touchable>
      {isExpanded && (
        <View style={styles.fields}>
          {section.fieldNames.map(name => (
            <ResourceField key={name} name={name} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.sm,
  },
  headerText: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: {flexGrow: 1, flexShrink: 1},
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    columnGap: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
