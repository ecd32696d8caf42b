import {SearchProvider} from './app/components/map/SearchProvider';
import {SnapshotSync} from './app/components/saved/SnapshotSync';
import {SuggestionSync} from './app/components/suggestions/SuggestionSync';
import {RootNavigation} from './app/navigation/RootNavigation';
import {RootProvider} from './app/providers/RootProvider';
import type {DeviceServices} from './app/services/device/deviceServices';

type Props = {services: DeviceServices};

export default function App({services}: Props) {
  return (
    <RootProvider services={services}>
      <SnapshotSync />
      <SuggestionSync />
      <SearchProvider>
        <RootNavigation />
      </SearchProvider>
    </RootProvider>
  );
}
