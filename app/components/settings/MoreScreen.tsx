import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {joinParts} from '../../common/textFormat';
import {LANGUAGE_NAMES} from '../../config/languages';
import {useAppSelector} from '../../redux/hooks';
import {selectLanguage, selectUnit} from '../../redux/settingsSlice';
import {selectDraftCount} from '../../redux/suggestionsSlice';
import {Badge} from '../../ui/Badge';
import {ListRow} from '../../ui/ListRow';
import {RowGroup} from '../../ui/RowGroup';
import {ScrollContent} from '../../ui/ScrollContent';
import {TabScreen} from '../../ui/TabScreen';
import {HelplineCard} from '../help/HelplineCard';
import {AboutFooter} from './AboutFooter';
import {StatementCard} from './StatementCard';

export default function MoreScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const draftCount = useAppSelector(selectDraftCount);
  const language = useAppSelector(selectLanguage);
  const unit = useAppSelector(selectUnit);
  return (
    <TabScreen title={t('common.tabs.more')}>
      <ScrollContent>
        <HelplineCard />
        <RowGroup>
          <ListRow
            icon="create-outline"
            label={t('settings.mySuggestions')}
            value={
              draftCount > 0 && (
                <Badge
                  tone="accent"
                  label={t('settings.draftCount', {count: draftCount})}
                />
              )
            }
            onPress={() => navigation.navigate('MySuggestions')}
          />
          <ListRow
            icon="add-circle-outline"
            label={t('settings.addResource')}
            onPress={() => navigation.navigate('AddResource')}
          />
          <ListRow
            icon="settings-outline"
            label={t('settings.title')}
            value={joinParts([LANGUAGE_NAMES[language], unit])}
            onPress={() => navigation.navigate('Settings')}
          />
        </RowGroup>
        <StatementCard
          icon="lock-closed"
          title={t('settings.privacy.summaryTitle')}
          message={t('settings.privacy.summary')}
        />
        <AboutFooter />
      </ScrollContent>
    </TabScreen>
  );
}
