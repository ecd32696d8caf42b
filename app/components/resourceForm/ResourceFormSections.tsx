import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/tokens';
import {RowGroup} from '../../ui/RowGroup';
import {FormSection} from './FormSection';
import {FieldContext, type FieldContextValue} from './useResourceField';

/** Every editable field of a resource, in collapsible sections. */
export function ResourceFormSections(props: FieldContextValue) {
  const {form} = props;
  const [firstSection, ...otherSections] = form.sections;
  return (
    <FieldContext value={props}>
      <View style={styles.sections}>
        <RowGroup>
          <FormSection form={form} section={firstSection} />
        </RowGroup>
        <RowGroup>
          {otherSections.map(section => (
            <FormSection key={section.name} form={form} section={section} />
          ))}
        </RowGroup>
      </View>
    </FieldContext>
  );
}

const styles = StyleSheet.create({
  sections: {gap: spacing.md},
});
