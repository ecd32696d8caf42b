import {joinParts} from '../../app/common/textFormat';
import type {ImportSummary} from '../api/adminTypes';
import {formatCount} from '../format';

type Notice = {title: string; message: string};

/** The importer's messages name their command-line option in parentheses, which means nothing here. */
export function formatImportMessage(message: string): string {
  return message.replaceAll(/ \(--[a-z-]+\)/g, '');
}

function describeRow({
  rowNumber,
  name,
  message,
}: ImportSummary['skippedRows' | 'warnings'][number]): Notice {
  return {
    title: joinParts([`Row ${rowNumber}`, name]),
    message: formatImportMessage(message),
  };
}

/** The lists of a summary that have entries. */
export function listNoticeGroups(
  summary: ImportSummary,
): {label: string; notices: Notice[]}[] {
  const groups = [
    {label: 'Skipped rows', notices: summary.skippedRows.map(describeRow)},
    {label: 'Warnings', notices: summary.warnings.map(describeRow)},
    {
      label: 'Columns',
      notices: [
        ...summary.columns.map(({column, field}) => ({
          title: column,
          message: `Read as ${field}`,
        })),
        ...summary.ignoredColumns.map(column => ({
          title: column,
          message: 'Ignored',
        })),
      ],
    },
    {
      label: 'Missing street data',
      notices: summary.addressFiles.map(({county, fileName, rowCount}) => ({
        title: joinParts([county, formatCount(rowCount, 'row')]),
        message: `Ask the person who runs this server to import ${fileName}`,
      })),
    },
  ];
  return groups.filter(group => group.notices.length > 0);
}
