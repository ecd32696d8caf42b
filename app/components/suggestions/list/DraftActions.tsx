import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {millisecondsInDay} from 'date-fns/constants';
import {useTranslation} from 'react-i18next';
import {isSent, type EditSuggestion} from '../../../common/suggestion';
import {useAppDispatch} from '../../../redux/hooks';
import {sendDraft} from '../../../redux/suggestionsSending';
import {useCurrentTime} from '../../../services/useCurrentTime';
import {spacing} from '../../../styles/tokens';
import {Banner} from '../../../ui/Banner';
import {Button} from '../../../ui/Button';
import {showToast} from '../../../ui/showToast';
import {buildNotice, type NoticeName} from '../notices';
import {DeleteDraftPrompt} from './DeleteDraftPrompt';

type Props = {draft: EditSuggestion; resourceName: string};

function getNoticeName(
  {failure, updatedAt, sendStartedAt = updatedAt}: EditSuggestion,
  timeMs: number,
): NoticeName | undefined {
  const hasLimitExpired =
    failure?.reason === 'rateLimited' &&
    timeMs - Date.parse(sendStartedAt) >= millisecondsInDay;
  return hasLimitExpired ? 'limitExpired' : failure?.reason;
}

export function DraftActions({draft, resourceName}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const noticeName = getNoticeName(draft, useCurrentTime());
  const {localId} = draft;

  async function handleSend() {
    const result = await dispatch(sendDraft(localId));
    if (result && !result.failure) {
      const {title, message, icon} = buildNotice(
        t,
        isSent(result) ? 'sent' : 'queued',
      );
      showToast({icon, message: isSent(result) ? title : message});
    }
  }

  function getButtonProps(action: 'send' | 'edit' | 'delete') {
    const label = t(`suggestions.list.${action}`);
    return {
      label,
      accessibilityLabel: `${label}: ${resourceName}`,
      isDisabled: draft.state === 'sending',
      style: styles.button,
    };
  }

  return (
    <>
      {noticeName && <Banner {...buildNotice(t, noticeName)} />}
      <View style={styles.buttons}>
        <Button {...getButtonProps('send')} onPress={handleSend} />
        <Button
          {...getButtonProps('edit')}
          variant="secondary"
          onPress={() => navigation.navigate('EditDraft', {localId})}
        />
        <Button
          {...getButtonProps('delete')}
          variant="neutral"
          onPress={() => setIsPromptOpen(true)}
        />
      </View>
      {isPromptOpen && (
        <DeleteDraftPrompt
          draft={draft}
          onClose={() => setIsPromptOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1, minWidth: '30%', paddingHorizontal: spacing.sm},
});
