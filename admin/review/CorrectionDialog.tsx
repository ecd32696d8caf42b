import {Modal, View} from 'react-native';
import type {Resource} from '../../app/common/resource';
import {ResourceFormSections} from '../../app/components/resourceForm/ResourceFormSections';
import {useResourceForm} from '../../app/components/resourceForm/useResourceForm';
import type {ResourceChanges} from '../../app/services/api/apiTypes';
import {radii, spacing} from '../../app/styles/tokens';
import {createStylesHook} from '../../app/styles/useTheme';
import {Button} from '../../app/ui/Button';
import {FormPage} from '../ui/FormPage';
import {PageHeader} from '../ui/PageHeader';
import {ShortcutButton} from '../ui/ShortcutButton';
import {IsInDialogContext, SUBMIT_KEY} from '../ui/useShortcut';
import {NoteCard} from './NoteCard';

type Props = {
  current?: Resource;
  changes: ResourceChanges;
  note: string | null;
  onCorrect: (changes: ResourceChanges) => void;
  onClose: () => void;
};

export function CorrectionDialog({
  current,
  changes,
  note,
  onCorrect,
  onClose,
}: Props) {
  const styles = useStyles();
  const form = useResourceForm({original: current, initialChanges: changes});

  function applyCorrections(correctedChanges: ResourceChanges) {
    onCorrect(correctedChanges);
    onClose();
  }

  // Escape would discard typed text without a question.
  const closeIfUnchanged = () => !form.isDirty && onClose();

  return (
    <Modal
      transparent
      aria-label="Edit the suggestion"
      onRequestClose={closeIfUnchanged}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <IsInDialogContext value>
            <FormPage
              actions={
                <>
                  <ShortcutButton
                    shortcutKey={SUBMIT_KEY}
                    label="Use these values"
                    onPress={() => form.submitChanges(applyCorrections)}
                  />
                  <Button variant="neutral" label="Cancel" onPress={onClose} />
                </>
              }>
              <PageHeader
                title="Edit the suggestion"
                subtitle="Nothing is saved until you accept it."
              />
              {note !== null && <NoteCard note={note} />}
              <ResourceFormSections form={form} />
            </FormPage>
          </IsInDialogContext>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    padding: spacing.md,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    flex: 1,
    width: '100%',
    maxWidth: 640,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
