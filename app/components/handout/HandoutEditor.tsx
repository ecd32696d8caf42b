import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import type {Resource} from '../../common/resource';
import type {StatusScope} from '../../common/schedule/statusFormat';
import {LANGUAGE_OPTIONS} from '../../config/languages';
import {MAX_HANDOUT_RESOURCES as limit} from '../../config/limits';
import {useAppSelector} from '../../redux/hooks';
import {selectLanguage} from '../../redux/settingsSlice';
import {spacing} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Card} from '../../ui/Card';
import {FieldLabel} from '../../ui/FieldLabel';
import {SegmentedControl} from '../../ui/SegmentedControl';
import {showToast} from '../../ui/showToast';
import {TextButton} from '../../ui/TextButton';
import {HandoutActions} from './HandoutActions';
import {HandoutRow} from './HandoutRow';

type Props = {candidates: Resource[]; scope?: StatusScope};

export function HandoutEditor({candidates, scope}: Props) {
  const {t} = useTranslation();
  const [language, setLanguage] = useState(useAppSelector(selectLanguage));
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selection = candidates.filter(({id}) => selectedIds.includes(id));

  function toggleResource({id}: Resource) {
    if (selectedIds.includes(id)) {
      setSelectedIds(selectedIds.filter(selectedId => selectedId !== id));
    } else if (selection.length < limit) {
      setSelectedIds([...selectedIds, id]);
    } else {
      showToast({
        message: t('handout.limitReached', {limit}),
        icon: 'information-circle',
      });
    }
  }

  const header = (
    <View style={styles.header}>
      <AppText color="textSecondary">{t('handout.intro', {limit})}</AppText>
      <Card style={styles.language}>
        <FieldLabel label={t('handout.language')} />
        <SegmentedControl
          accessibilityLabel={t('handout.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={setLanguage}
        />
      </Card>
      <View style={styles.selection}>
        <AppText role="heading" variant="subheading">
          {t('handout.selection', {selectedCount: selection.length})}
        </AppText>
        {selection.length > 0 ? (
          <TextButton
            label={t('handout.clear')}
            onPress={() => setSelectedIds([])}
          />
        ) : (
          <TextButton
            label={
              candidates.length > limit
                ? t('handout.selectFirst', {limit})
                : t('handout.selectAll')
            }
            onPress={() =>
              setSelectedIds(candidates.slice(0, limit).map(({id}) => id))
            }
          />
        )}
      </View>
    </View>
  );

  return (
    <>
      <FlatList
        data={candidates}
        extraData={selectedIds}
        renderItem={({item}) => (
          <HandoutRow
            resource={item}
            scope={scope}
            isSelected={selectedIds.includes(item.id)}
            onToggle={toggleResource}
          />
        )}
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
      />
      <HandoutActions resources={selection} language={language} />
    </>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.md, padding: spacing.lg},
  header: {gap: spacing.md},
  language: {gap: spacing.sm},
  selection: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    marginVertical: -spacing.sm,
  },
});
