import {useTranslation} from 'react-i18next';
import {ScrollContent} from '../../ui/ScrollContent';
import {StackScreen} from '../../ui/StackScreen';
import {StatementCard} from './StatementCard';

const STATEMENTS = [
  {topic: 'account', icon: 'person-circle-outline'},
  {topic: 'location', icon: 'location-outline'},
  {topic: 'device', icon: 'phone-portrait-outline'},
  {topic: 'suggestions', icon: 'create-outline'},
  {topic: 'otherApps', icon: 'map-outline'},
] as const;

export default function PrivacyScreen() {
  const {t} = useTranslation();
  return (
    <StackScreen title={t('settings.privacy.title')}>
      <ScrollContent>
        {STATEMENTS.map(({topic, icon}) => (
          <StatementCard
            key={topic}
            icon={icon}
            title={t(`settings.privacy.${topic}.title`)}
            message={t(`settings.privacy.${topic}.message`)}
          />
        ))}
      </ScrollContent>
    </StackScreen>
  );
}
