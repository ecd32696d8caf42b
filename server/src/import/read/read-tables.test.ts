import {describe, expect, it} from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import {buildRow, createTestImporter} from '../../../test/import-files.js';

const CSV = 'Name,Latitude,Longitude\nCocina de María,39.758,-84.191\n';
const EXPECTED = {name: 'Cocina de María', lat: 39.758, lng: -84.191};

describe('delimited text', () => {
  it.each([
    ['commas', CSV],
    ['tabs', CSV.replaceAll(',', '\t')],
    ['pipes', CSV.replaceAll(',', '|')],
    [
      'semicolons and decimal commas',
      CSV.replaceAll(',', ';').replaceAll('.', ','),
    ],
    ['CR line ends', CSV.replaceAll('\n', '\r')],
    ['a title above the header', `Partner list, spring\n\n${CSV}`],
    [
      'empty rows and a repeated header',
      `${CSV},,\n\nName,Latitude,Longitude\n`,
    ],
    ['a byte order mark', `\ufeff${CSV}`],
    ['UTF-16', Buffer.from(`\ufeff${CSV}`, 'utf16le')],
    ['Windows-1252', Buffer.from(CSV, 'latin1')],
  ])('reads a file with %s', async (_, content) => {
    const {summary, resource} = await createTestImporter().importFile(
      'sites.csv',
      content,
    );

    expect(resource).toMatchObject(EXPECTED);
    expect(summary.rowCount).toBe(1);
  });

  it('numbers a skipped row as a spreadsheet does', async () => {
    const content = `Title\n${CSV}\n"Two\nlines",39.7,-84.1\n,39.8,-84.1\n`;

    const {summary} = await createTestImporter().importFile(
      'sites.csv',
      content,
    );

    expect(summary.skippedRows).toMatchObject([
      {rowNumber: 6, code: 'missing_name'},
    ]);
  });

  it('skips a row whose unquoted comma shifts its cells', async () => {
    const content = `${CSV}Loaves, Inc.,39.7,-84.1\n`;

    const {summary} = await createTestImporter().importFile(
      'sites.csv',
      content,
    );

    expect(summary.skippedRows).toMatchObject([
      {rowNumber: 3, code: 'malformed_row'},
    ]);
  });
});

describe('refused files', () => {
  it.each([
    ['sites.csv', 'Who,Where\nA,B\n', 'Columns found: "Who", "Where"'],
    ['sites.json', '[{"who": "A"}]', 'Columns found: "who"'],
    ['sites.csv', '', 'Columns found: none'],
    ['sites.csv', 'Name,Address\n', 'lists no sites'],
    ['sites.csv', `${CSV}"Open quote,1,2\n`, 'Quote Not Closed'],
    ['sites.json', '[{"name": "A"},', 'incomplete'],
    ['sites.xlsx', CSV, 'cannot be read as XLSX'],
    ['sites.zip', CSV, 'cannot be read as HSDS'],
    ['sites.pdf', CSV, 'extension (.pdf)'],
  ])('refuses %s with content %j', async (name, content, expectedMessage) => {
    const {importFile, listResources} = createTestImporter();

    await expect(importFile(name, content)).rejects.toThrow(expectedMessage);
    expect(listResources()).toEqual([]);
  });
});

describe('workbooks', () => {
  const header = [
    'Name',
    'Latitude',
    'Longitude',
    'Day',
    'Start Time',
    'End Time',
    'Updated',
  ];
  const buildCells = name => [
    name,
    39.758,
    -84.191,
    'Tuesday',
    {value: 9 / 24, format: 'h:mm AM/PM'},
    {value: 13.5 / 24, format: 'h:mm AM/PM'},
    {value: new Date('2026-05-04'), format: 'mm/dd/yyyy'},
  ];

  async function importSheets(sheets) {
    const content = await writeExcelFile(sheets).toBuffer();
    return createTestImporter().importFile('sites.xlsx', content);
  }

  it('reads cells that hold times and dates', async () => {
    const {resource} = await importSheets([
      {
        sheet: 'Sites',
        data: [['Our partners'], header, buildCells('Eastside')],
      },
    ]);

    expect(resource).toMatchObject({
      hours: [{day: 2, open: '09:00', close: '13:30'}],
      lastVerified: '2026-05-04',
    });
  });

  it('takes the type and the status from the titles of the sheets', async () => {
    const {resources} = await importSheets([
      {sheet: 'Read me', data: [['Updated every month']]},
      {sheet: 'Soup Kitchens', data: [header, buildCells('Eastside')]},
      {sheet: 'Closed', data: [header, buildCells('Hilltop')]},
    ]);

    expect(resources).toMatchObject([{name: 'Eastside', type: 'meal_site'}]);
  });
});

describe('columns', () => {
  it.each([
    'siteName,siteAddress,Y,X,hoursofoperation',
    'AGENCY_NAM,ADDRESS_FU,POINT_Y,POINT_X,HOURS_OF_O',
    'Pantry Name,Physical Address,Geo Lat,Geo Long,Hours (subject to change)',
  ])('recognizes %s', async header => {
    const content = `${header}\nEastside,12 Oak St,39.758,-84.191,Tue 9am-1pm`;

    const {resource} = await createTestImporter().importFile(
      'sites.csv',
      content,
    );

    expect(resource).toMatchObject({
      name: 'Eastside',
      address: {line1: '12 Oak St'},
      lat: 39.758,
      hours: [{day: 2}],
    });
  });

  it('reads a mapped field from its column only', async () => {
    const row = buildRow({
      Name: 'Pat Doe',
      Ministry: 'Loaves',
      Turn: 'Tue 9am-1pm',
    });

    const {resource, summary} = await createTestImporter().importRows([row], {
      columnMap: {name: 'Ministry', hours: 'Turn'},
    });

    expect(resource).toMatchObject({name: 'Loaves', hours: [{day: 2}]});
    expect(summary.ignoredColumns).toEqual(['Name']);
  });

  it('ignores the columns that the map lists under "ignore"', async () => {
    const {resource} = await createTestImporter().importRows(
      [buildRow({Phone: '937-555-0123'})],
      {columnMap: {ignore: ['Phone']}},
    );

    expect(resource.phone).toBeUndefined();
  });

  it.each([
    [{nickname: 'Name'}, 'columnMap key (nickname)'],
    [{phone: 'Tel 2'}, 'column (Tel 2) that the file lacks'],
    [{name: 3}, 'columnMap.name'],
  ])('refuses the column map %j', async (columnMap, expectedMessage) => {
    const result = createTestImporter().importRows([buildRow()], {columnMap});

    await expect(result).rejects.toThrow(expectedMessage);
  });
});
