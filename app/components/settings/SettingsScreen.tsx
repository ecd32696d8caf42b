import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {DISTANCE_UNITS} from '../../common/distance';
import {LANGUAGE_OPTIONS} from '../../config/languages';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {
  selectLanguage,
  selectUnit,
  settingsChanged,
} from '../../redux/settingsSlice';
import {Card} from '../../ui/Card';
import {ListRow} from '../../ui/ListRow';
import {RowGroup} from '../../ui/RowGroup';
import {ScrollContent} from '../../ui/ScrollContent';
import {SectionTitle} from '../../ui/SectionTitle';
import {SegmentedControl} from '../../ui/SegmentedControl';
import {StackScreen} from '../../ui/StackScreen';
import {AboutFooter} from './AboutFooter';
import {ClearDataRow} from './ClearDataRow';

export default function SettingsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const currentLanguage = useAppSelector(selectLanguage);
  const currentUnit = useAppSelector(selectUnit);
  return (
    <StackScreen title={t('settings.title')}>
      <ScrollContent>
        <SectionTitle title={t('settings.language')} />
        <Card>
          <SegmentedControl
            accessibilityLabel={t('settings.language')}
            options={LANGUAGE_OPTIONS}
            value={currentLanguage}
            onChange={language => dispatch(settingsChanged({language}))}
          />
        </Card>
        <SectionTitle title={t('settings.unit')} />
        <Card>
          <SegmentedControl
            accessibilityLabel={t('settings.unit')}
            options={DISTANCE_UNITS.map(unit => ({
              value: unit,
              label: t(`settings.units.${unit}`),
            }))}
            value={currentUnit}
            onChange={unit => dispatch(settingsChanged({unit}))}
          />
        </Card>
        <SectionTitle title={t('settings.about')} />
        <RowGroup>
          <ListRow
            icon="lock-closed-outline"
            label={t('settings.privacy.title')}
            description={t('settings.privacy.summary')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon="library-outline"
            label={t('settings.credits.title')}
            onPress={() => navigation.navigate('DataCredits')}
          />
        </RowGroup>
        <SectionTitle title={t('settings.yourData')} />
        <RowGroup>
          <ClearDataRow />
        </RowGroup>
        <AboutFooter />
      </ScrollContent>
    </StackScreen>
  );
}
