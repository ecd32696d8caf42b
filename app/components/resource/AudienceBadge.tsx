import {useTranslation} from 'react-i18next';
import type {Resource} from '../../common/resource';
import {Badge} from '../../ui/Badge';

type Props = {audience: NonNullable<Resource['audience']>};

export function AudienceBadge({audience}: Props) {
  const {t} = useTranslation();
  return (
    <Badge
      tone="warning"
      icon="people"
      label={t(`vocabulary.audiences.${audience}`)}
    />
  );
}
