import {useTranslation} from 'react-i18next';
import type {Resource} from '../../common/resource';
import {
  formatEligibility,
  formatLanguage,
  formatPhone,
  formatService,
  formatWebsite,
} from '../../common/resourceFormat';
import {RowGroup} from '../../ui/RowGroup';
import {useExternalActions} from '../../ui/useExternalActions';
import {AddressRow} from './AddressRow';
import {FieldRow} from './FieldRow';

type Props = {resource: Resource};

export function ContactCard({resource}: Props) {
  const {t} = useTranslation();
  const {callPhone, composeEmail, openWebsite} = useExternalActions();
  const {phone, email, website} = resource;
  const languages = [
    ...new Set(resource.languages.map(tag => formatLanguage(t, tag))),
  ].join(', ');
  const services = resource.services
    .map(service => formatService(t, service))
    .join(', ');
  const eligibility = formatEligibility(t, resource);
  return (
    <RowGroup>
      <AddressRow resource={resource} />
      {phone && (
        <FieldRow
          icon="call-outline"
          label={t('resource.phone')}
          value={formatPhone(phone)}
          copyLabel={t('resource.copyPhone')}
          onPress={() => callPhone(phone)}
        />
      )}
      {email && (
        <FieldRow
          icon="mail-outline"
          label={t('resource.email')}
          value={email}
          copyLabel={t('resource.copyEmail')}
          onPress={() => composeEmail(email)}
        />
      )}
      {website && (
        <FieldRow
          icon="globe-outline"
          label={t('resource.website')}
          value={formatWebsite(website)}
          onPress={() => openWebsite(website)}
        />
      )}
      {eligibility && (
        <FieldRow
          icon="people-outline"
          label={t('resource.eligibility')}
          value={eligibility}
        />
      )}
      {services && (
        <FieldRow
          icon="basket-outline"
          label={t('resource.services')}
          value={services}
        />
      )}
      {languages && (
        <FieldRow
          icon="language-outline"
          label={t('resource.languages')}
          value={languages}
        />
      )}
    </RowGroup>
  );
}
