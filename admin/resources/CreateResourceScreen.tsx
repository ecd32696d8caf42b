import {adminApi} from '../api/adminApi';
import {ResourceEditor} from './ResourceEditor';

export function CreateResourceScreen() {
  return <ResourceEditor saveEdit={adminApi.createResource} />;
}
