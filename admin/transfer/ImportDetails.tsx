import {useState} from 'react';
import {View} from 'react-native';
import {AppText} from '../../app/ui/AppText';
import type {ImportSummary} from '../api/adminTypes';
import {formatNumber} from '../format';
import {ChipGroup} from '../ui/ChipGroup';
import {PagedList} from '../ui/PagedList';
import {TitledCard} from '../ui/TitledCard';
import {listNoticeGroups} from './importNotices';

type Props = {summary: ImportSummary};

const PAGE_SIZE = 20;

export function ImportDetails({summary}: Props) {
  const groups = listNoticeGroups(summary);
  const [{label, page}, setSelection] = useState({
    label: groups.at(0)?.label,
    page: 1,
  });
  const group = groups.find(candidate => candidate.label === label);
  if (!group) {
    return null;
  }
  const endIndex = page * PAGE_SIZE;
  return (
    <TitledCard title="Report">
      <ChipGroup
        accessibilityLabel="Part of the report"
        options={groups.map(option => ({
          value: option.label,
          label: option.label,
        }))}
        value={group.label}
        onChange={nextLabel => setSelection({label: nextLabel, page: 1})}
      />
      {summary.skippedCount > summary.skippedRows.length && (
        <AppText variant="detail" color="textSecondary">
          {`The report holds the first ${formatNumber(summary.skippedRows.length)} skipped rows.`}
        </AppText>
      )}
      <PagedList
        page={page}
        hasNextPage={endIndex < group.notices.length}
        onPageChange={nextPage => setSelection({label, page: nextPage})}>
        {group.notices
          .slice(endIndex - PAGE_SIZE, endIndex)
          .map(({title, message}, index) => (
            <View key={index}>
              <AppText weight="semiBold">{title}</AppText>
              <AppText variant="detail" color="textSecondary">
                {message}
              </AppText>
            </View>
          ))}
      </PagedList>
    </TitledCard>
  );
}
