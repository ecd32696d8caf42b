import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Resource} from '../../common/resource';
import {spacing} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {TextButton} from '../../ui/TextButton';
import {useExternalActions} from '../../ui/useExternalActions';

type Props = {resource: Resource};

export function ResourceFooter({resource: {id, source}}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {openWebsite} = useExternalActions();
  const sourceUrl = source?.url;
  const credit = t('resource.source', {name: source?.name});
  return (
    <>
      <Card style={styles.card}>
        <AppText weight="semiBold">{t('resource.suggestPrompt')}</AppText>
        <Button
          variant="secondary"
          icon="create-outline"
          label={t('resource.suggestEdit')}
          onPress={() => navigation.navigate('SuggestEdit', {resourceId: id})}
        />
      </Card>
      {source && (
        <View style={styles.credit}>
          {sourceUrl ? (
            <TextButton
              icon="open-outline"
              color="textSecondary"
              label={credit}
              onPress={() => openWebsite(sourceUrl)}
            />
          ) : (
            <AppText variant="detail" color="textSecondary" isCentered>
              {credit}
            </AppText>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  credit: {alignItems: 'center'},
});
