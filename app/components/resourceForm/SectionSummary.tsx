import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {formatWeekday} from '../../common/dateFormat';
import {capitalizeText} from '../../common/textFormat';
import {AppText} from '../../ui/AppText';
import type {Section} from './formSections';
import {isValueChanged} from './formValues';
import {WEEKDAYS} from './intervalValues';
import type {ResourceForm} from './useResourceForm';

type Props = {form: ResourceForm; section: Section};

/** Beside a collapsed section's title: that it holds a change, or else the open days. */
export function SectionSummary({
  form: {control, originalValues},
  section,
}: Props) {
  const {t} = useTranslation();
  const values = useWatch({control, name: section.fieldNames});
  const hours = useWatch({control, name: 'hours'});
  const hasChanges = section.fieldNames.some(
    (name, index) =>
      originalValues &&
      isValueChanged(name, values[index], originalValues[name]),
  );
  if (hasChanges) {
    return (
      <AppText variant="detail" weight="semiBold" color="accent">
        {t('common.changed')}
      </AppText>
    );
  }
  const openDays = WEEKDAYS.filter(day =>
    hours.some(interval => interval.day === day),
  );
  if (section.name !== 'hours' || openDays.length === 0) {
    return null;
  }
  return (
    <AppText variant="detail" color="textSecondary">
      {openDays.length === WEEKDAYS.length
        ? t('resourceForm.hours.everyDay')
        : capitalizeText(
            openDays.map(day => formatWeekday(t, day, 'short')).join(', '),
          )}
    </AppText>
  );
}
