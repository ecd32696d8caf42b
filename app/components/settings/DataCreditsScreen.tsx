import {useTranslation} from 'react-i18next';
import {Icon} from '../../ui/Icon';
import {ListRow} from '../../ui/ListRow';
import {RowGroup} from '../../ui/RowGroup';
import {ScrollContent} from '../../ui/ScrollContent';
import {StackScreen} from '../../ui/StackScreen';
import {useExternalActions} from '../../ui/useExternalActions';
import {StatementCard} from './StatementCard';

const CREDITS = [
  {
    id: 'openStreetMap',
    name: '© OpenStreetMap contributors',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {id: 'protomaps', name: 'Protomaps', url: 'https://protomaps.com'},
  {id: 'geoNames', name: 'GeoNames', url: 'https://www.geonames.org'},
  {id: 'census', name: 'U.S. Census Bureau', url: 'https://www.census.gov'},
  {
    id: 'figtree',
    name: 'Figtree',
    url: 'https://github.com/erikdkennedy/figtree',
  },
  {id: 'ionicons', name: 'Ionicons', url: 'https://ionic.io/ionicons'},
] as const;

export default function DataCreditsScreen() {
  const {t} = useTranslation();
  const {openWebsite} = useExternalActions();
  return (
    <StackScreen title={t('settings.credits.title')}>
      <ScrollContent>
        <StatementCard
          icon="basket-outline"
          title={t('settings.credits.listings.title')}
          message={t('settings.credits.listings.message')}
        />
        <RowGroup>
          {CREDITS.map(({id, name, url}) => (
            <ListRow
              key={id}
              label={name}
              description={t(`settings.credits.${id}`)}
              accessory={
                <Icon name="open-outline" size={18} color="textSecondary" />
              }
              onPress={() => openWebsite(url)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </StackScreen>
  );
}
