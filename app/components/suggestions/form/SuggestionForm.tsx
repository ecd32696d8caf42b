import {useEffect, useRef} from 'react';
import {StyleSheet, View, type ScrollView} from 'react-native';
import {
  StackActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDeviceServices} from '../../../services/device/useDeviceServices';
import {spacing} from '../../../styles/tokens';
import {Button} from '../../../ui/Button';
import {ScreenFooter} from '../../../ui/ScreenFooter';
import {ResourceFormSections} from '../../resourceForm/ResourceFormSections';
import {DiscardPrompt} from './DiscardPrompt';
import {FlagSwitches} from './FlagSwitches';
import {FormHeader} from './FormHeader';
import {NoteCard} from './NoteCard';
import {NoticeSheet} from './NoticeSheet';
import {
  useSuggestionForm,
  type SuggestionFormOptions,
} from './useSuggestionForm';

export function SuggestionForm({resource, draft}: SuggestionFormOptions) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {FormContainer} = useDeviceServices();
  const form = useSuggestionForm({resource, draft});
  const {isComplete, localId, resourceForm} = form;
  const {isSubmitting} = resourceForm;
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  // Runs after the render that turns the discard prompt off. `replace` acts on the focused screen.
  useEffect(() => {
    if (isComplete && isFocused) {
      navigation.dispatch(
        StackActions.replace('SuggestionConfirmation', {localId}),
      );
    }
  }, [isComplete, isFocused, localId, navigation]);

  function scrollToField(field: View) {
    if (contentRef.current) {
      field.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({y, animated: false}),
      );
    }
  }

  return (
    <>
      <FormContainer
        scrollViewRef={scrollViewRef}
        contentContainerStyle={styles.container}
        footer={
          <ScreenFooter>
            <Button
              label={t(
                isSubmitting
                  ? 'suggestions.states.sending'
                  : 'suggestions.form.submit',
              )}
              isBusy={isSubmitting}
              onPress={form.submitForm}
              style={styles.submitButton}
            />
          </ScreenFooter>
        }>
        <View
          ref={contentRef}
          style={[styles.content, isSubmitting && styles.locked]}>
          <FormHeader resource={resource} />
          {resource && (
            <FlagSwitches flags={form.flags} onChange={form.setFlags} />
          )}
          <ResourceFormSections
            form={resourceForm}
            scrollToField={scrollToField}
          />
          <NoteCard
            ref={form.noteRef}
            note={form.note}
            onChange={form.setNote}
          />
        </View>
      </FormContainer>
      {form.noticeName && (
        <NoticeSheet name={form.noticeName} onClose={form.dismissNotice} />
      )}
      <DiscardPrompt isEnabled={form.hasUnsavedInput} />
    </>
  );
}

const styles = StyleSheet.create({
  container: {padding: spacing.lg, paddingTop: spacing.md},
  content: {gap: spacing.md},
  submitButton: {flexGrow: 1},
  locked: {pointerEvents: 'none'},
});
