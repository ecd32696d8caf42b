import {useTranslation} from 'react-i18next';
import {AppText} from './AppText';

type Props = {label: string; isChanged?: boolean};

export function FieldLabel({label, isChanged}: Props) {
  const {t} = useTranslation();
  return (
    <AppText variant="detail" weight="semiBold" color="textSecondary">
      {label}
      {isChanged && (
        <AppText variant="detail" weight="semiBold" color="accent">
          {` · ${t('common.changed')}`}
        </AppText>
      )}
    </AppText>
  );
}
