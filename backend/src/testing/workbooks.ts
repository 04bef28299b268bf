import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeWorkbook from 'write-excel-file/node';

export const workbook = (...tabs) =>
  writeWorkbook(tabs.map((data, index) => ({ sheet: `Tab ${index + 1}`, data }))).toBuffer();

/** Adds a row to every tab for each address, with a number in that cell. */
export function withCells(content, addresses) {
  const rows = addresses.map((at) => `<row r="${/\d+/.exec(at)[0]}"><c r="${at}"><v>1</v></c></row>`);
  const parts = unzipSync(content);
  for (const name of Object.keys(parts).filter((part) => part.startsWith('xl/worksheets/sheet')))
    parts[name] = strToU8(strFromU8(parts[name]).replace('</sheetData>', `${rows.join('')}</sheetData>`));
  return zipSync(parts, { level: 1 });
}

/** A few kilobytes that stand for millions of empty cells. */
export const farCellWorkbook = async (tabs, address) =>
  withCells(await workbook(...Array(tabs).fill([['Notes']])), [address]);
