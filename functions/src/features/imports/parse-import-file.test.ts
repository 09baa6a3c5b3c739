import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { parseImportFile } from './parse-import-file';
import { CATALOG_FORMAT } from './rows/catalog-format';
import { FAQ_FORMAT } from './rows/faq-format';

async function parse(
  content,
  { format = CATALOG_FORMAT, fileName = 'list.csv', ...project }: Record<string, any> = {},
) {
  const file = { fileName, contentBase64: Buffer.from(content).toString('base64') };
  const { records, errors, ...ignored } = await parseImportFile(file, format, {
    type: 'shop',
    currency: 'SAR',
    ...project,
  });
  return {
    rows: records.map(({ row }) => row),
    errors: errors.map((error) => [error.rowNumber, error.reason]),
    ...ignored,
  };
}

const createWorkbook = (rows) => writeXlsxFile(rows, { dateFormat: 'h:mm' }).toBuffer();

describe('a catalog', () => {
  const rows = [
    { name: 'كنافة', price: 45, unit: 'كيلو' },
    { name: 'معمول', price: 22.5, unit: 'علبة' },
  ];

  it.each(
    Object.entries({
      'an Arabic header': 'الاسم,السعر,الوحدة\nكنافة,45,كيلو\nمعمول,22.5,علبة',
      'a reordered English header': ' UNIT ,Price (SAR),product_name\r\nكيلو,45,كنافة\r\nعلبة,22.50,معمول\r\n',
      'no header': 'كنافة,45,كيلو\nمعمول,22.5,علبة',
      'no header and the price first': '\t45\tكنافة\tكيلو\n\t22.5\tمعمول\tعلبة',
      'no header, semicolons and decimal commas': 'كنافة;45,00;كيلو\nمعمول;22,5;علبة',
      'a title and empty rows': '\uFEFFالأسعار, 2027\n\nالصنف;سعر البيع;الوحدة\n;;\nكنافة;45;كيلو\n \nمعمول;22,5;علبة',
      'Arabic-Indic digits and currency names':
        'اسم المنتج\tالسعر\tالوحدة\nكنافة\t\u200F٤٥ ر.س\tكيلو\nمعمول\tSAR ۲۲٫۵\tعلبة',
      'a quoted decimal comma': 'name,price,unit\nكنافة,45,كيلو\nمعمول,"22,5",علبة',
      'Arabic commas': 'كنافة، 45، كيلو\nمعمول، 22.5، علبة',
      'a repeated header and a total':
        'name,price,unit\nكنافة,45,كيلو\nname,price,unit\nمعمول,22.5,علبة\nالمجموع,67.5,',
    }),
  )('is read with %s', async (_, text) => {
    expect(await parse(text)).toEqual({ rows, errors: [], ignoredColumns: [], ignoredSheets: [] });
  });

  it('is read from the sheet that has its header, which names what it leaves out', async () => {
    const data = [
      ['قائمة الأسعار'],
      [],
      [null, 'رقم الصنف', 'الصنف', 'سعر التكلفة', 'السعر', 'الوحدة'],
      [null, 1, 'كنافة', 30, 45.00000000000001, 'كيلو'],
      [null, 2, 'معمول', 10, '٢٢٫٥ ريالاً', 'علبة'],
      [null, 3, 'برازق', 10, new Date('2027-05-01'), 'علبة'],
    ];
    const workbook = await writeXlsxFile([
      { sheet: 'Notes', data: [['x', 1]] },
      { sheet: 'Prices', data, dateFormat: 'd.m' },
    ]).toBuffer();
    expect(await parse(workbook)).toEqual({
      rows,
      errors: [[6, 'cell_is_date']],
      ignoredColumns: ['رقم الصنف', 'سعر التكلفة'],
      ignoredSheets: ['Notes'],
    });
  });

  it.each([
    ['1,250.50', 'SAR', 1250.5],
    ['1.250,50', 'SAR', 1250.5],
    ['١٬٢٥٠', 'SAR', 1250],
    ['ر.س. 4.5', 'SAR', 4.5],
    ['45 ﷼', 'SAR', 45],
    ['$.50', 'USD', 0.5],
    ['مجاناً', 'SAR', 0],
    ['2.500 د.أ', 'JOD', 2.5],
    ['0,375', 'KWD', 0.375],
    ['1,250', 'SAR', 'price_ambiguous'],
    ['1.250', 'SAR', 'price_ambiguous'],
    ['2,500', 'JOD', 'price_ambiguous'],
    ['45 $', 'SAR', 'price_currency_mismatch'],
    ['45-60', 'SAR', 'price_invalid'],
    ['من 45', 'SAR', 'price_invalid'],
    ['25 ألف', 'IQD', 'price_invalid'],
    ['ريال', 'SAR', 'price_invalid'],
    ['1.23E+06', 'LBP', 'price_invalid'],
    ['-5', 'SAR', 'price_invalid'],
  ])('reads the price %s in %s as %s', async (price, currency, expected) => {
    expect(await parse(`name\tprice\nx\t${price}`, { currency })).toMatchObject(
      typeof expected === 'number' ? { rows: [{ price: expected }] } : { rows: [], errors: [[2, expected]] },
    );
  });

  it('reads durations and availability, and omits what a row does not state', async () => {
    const workbook = await createWorkbook([
      ['الخدمة', 'السعر', 'المدة', 'متاحة'],
      ['a', 1, '٣٠ دقيقة', 'نعم'],
      ['b', 1, '1.5 h', false],
      ['c', 1, 'نصف ساعة', 'غير متوفر'],
      ['d', 1, new Date('1899-12-30T01:15Z'), '-'],
      ['e', 1],
    ]);
    expect((await parse(workbook, { type: 'clinic' })).rows).toStrictEqual([
      { name: 'a', price: 1, durationMin: 30, available: true },
      { name: 'b', price: 1, durationMin: 90, available: false },
      { name: 'c', price: 1, durationMin: 30, available: false },
      { name: 'd', price: 1, durationMin: 75 },
      { name: 'e', price: 1 },
    ]);
  });

  it('keeps a joined emoji in a name', async () => {
    expect((await parse('كيك 👩\u200D🍳,5')).rows).toEqual([{ name: 'كيك 👩\u200D🍳', price: 5 }]);
  });

  it('reports each invalid row by its number, and keeps the others', async () => {
    const invalidRows = {
      name_missing: ',5',
      price_missing: 'a,',
      price_ambiguous: 'b,4,5',
      duplicate_row: 'كنافه,50',
      text_too_long: `${'x'.repeat(121)},5`,
      duration_invalid: 'c,5,,600',
      yes_no_invalid: 'd,5,,,ربما',
      extra_cells: 'e,5,,,,x',
      quote_unbalanced: '"f,5\ng,6',
    };
    const text = ['name,price,unit,duration,available', '', 'كنافة,45', ...Object.values(invalidRows)].join('\n');
    expect(await parse(text)).toMatchObject({
      rows: [{ name: 'كنافة', price: 45 }],
      errors: Object.keys(invalidRows).map((reason, index) => [index + 4, reason]),
    });
  });
});

describe('an FAQ', () => {
  it.each([
    'السؤال,الجواب\nتوصيل؟,"نعم, بـ ١٥؛\nداخل ""الرياض"""',
    'FAQ\r\nAnswer;Question\r\n"نعم, بـ ١٥؛\r\nداخل ""الرياض""";توصيل؟',
    '"نعم, بـ ١٥؛\nداخل ""الرياض"""\tتوصيل؟',
  ])('keeps its text as written in %j', async (text) => {
    expect(await parse(text, { format: FAQ_FORMAT })).toMatchObject({
      rows: [{ question: 'توصيل؟', answer: 'نعم, بـ ١٥؛\nداخل "الرياض"' }],
      errors: [],
    });
  });

  it('does not import an answer that an unquoted comma cut short', async () => {
    const result = await parse('Nuts?,No, except pistachios', { format: FAQ_FORMAT });
    expect(result).toMatchObject({ rows: [], errors: [[1, 'extra_cells']] });
  });
});

describe('a refusal', async () => {
  const workbook = await createWorkbook([['x', 1]]);
  const addEntry = (name, bytes) => Buffer.from(zipSync({ ...unzipSync(workbook), [name]: bytes }, { level: 1 }));
  const distantCell = strToU8(
    '<worksheet><sheetData><row r="900000"><c r="XFD900000"><v>1</v></c></row></sheetData></worksheet>',
  );

  it.each([
    ['import_file_empty', 'a.csv', ' \n,,\n'],
    ['import_file_empty', 'a.csv', 'name,price\n'],
    ['import_file_empty', 'a.xlsx', ''],
    ['import_column_missing', 'a.csv', 'الصنف,الكمية\nكنافة,12'],
    ['import_columns_ambiguous', 'a.csv', 'الصنف,سعر الكيلو,سعر الصحن\nكنافة,45,12'],
    ['import_too_many_rows', 'a.csv', 'x,1\n'.repeat(10_000)],
    ['import_encoding_not_utf8', 'a.csv', Buffer.from('dfe4c7ddc92c3435', 'hex')],
    ['import_encoding_not_utf8', 'a.txt', Buffer.from('name\tprice', 'utf16le')],
    ['import_xls_unsupported', 'a.xlsx', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['import_xls_unsupported', 'a.XLS', '<html>'],
    ['import_file_unreadable', 'a.pdf', '%PDF-1.7'],
    ['import_file_unreadable', 'a.xlsx', workbook.subarray(0, 900)],
    ['import_file_too_large', 'a.csv', Buffer.alloc(5 * 2 ** 20 + 1, 'x')],
    ['import_unpacked_too_large', 'a.xlsx', addEntry('xl/worksheets/sheet1.xml', distantCell)],
  ])('has the reason %s for %s', async (reason, fileName, content) => {
    await expect(parse(content, { fileName })).rejects.toMatchObject({ reason });
  });

  it('follows from an archive that unpacks to over 50 MB, whatever size it declares', async () => {
    const archive = addEntry('padding.xml', new Uint8Array(51 * 2 ** 20));
    await expect(parse(archive)).rejects.toMatchObject({ reason: 'import_unpacked_too_large' });
    // The entry's uncompressed size, in its local header and in the central directory.
    archive.writeUInt32LE(100, archive.indexOf('padding.xml') - 8);
    archive.writeUInt32LE(100, archive.lastIndexOf('padding.xml') - 22);
    await expect(parse(archive)).rejects.toMatchObject({ reason: 'import_unpacked_too_large' });
  }, 60_000);
});
