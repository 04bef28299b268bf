import { invalid } from '@rel/domain/failure';
import { DAY, formatIstMonth, later } from '@rel/domain/rules/ist';
import { decodeXML } from 'entities';
import { type Unzipped, unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';

const BUILT_IN_FORMATS: Record<string, string> = { 9: '0%', 10: '0.00%', 17: 'mmm-yy' };
const CELL = /<c\s([^<>]*[^<>/])>((?:(?!<c\s).)*?)<\/c>/gs;
/** The library pads every row to the widest, so a stray cell beyond column CZ is dropped. */
const NEAR_COLUMN = /^[A-C]?[A-Z]\d/;

/** Gives the text that a number stands for under some format. */
type Spelling = (value: number) => string;

function attribute(tag: string, name: string): string {
  const start = ` ${tag}`.indexOf(` ${name}="`);
  return start < 0 ? '' : tag.slice(start + name.length + 2, tag.indexOf('"', start + name.length + 2));
}

const textOf = (part?: Uint8Array): string => new TextDecoder().decode(part);

/** Drops the last binary digits that a formula leaves, as in 8500000.000000001. */
function tidy(value: number): number {
  const rounded = Number(value.toPrecision(12));
  return Math.abs(rounded - value) <= 4 * Number.EPSILON * Math.abs(value) ? rounded : value;
}

/** By style number, for the two formats that change a number's meaning: 0.02 as 2 %, and 1 December as December. */
function spellingsOf(parts: Unzipped): (Spelling | undefined)[] {
  const styles = textOf(parts['xl/styles.xml']);
  const dayZero = /date1904="(1|true)"/.test(textOf(parts['xl/workbook.xml'])) ? '1904-01-01' : '1899-12-30';
  const formats = { ...BUILT_IN_FORMATS };
  for (const [tag] of styles.matchAll(/<numFmt\s[^<>]*>/g))
    formats[attribute(tag, 'numFmtId')] = decodeXML(attribute(tag, 'formatCode'));
  const cellStyles = styles.slice(styles.indexOf('<cellXfs'), styles.indexOf('</cellXfs>'));
  return [...cellStyles.matchAll(/<xf\b[^<>]*>/g)].map(([tag]) => {
    const format = (formats[attribute(tag, 'numFmtId')] ?? '').replace(/"[^"]*"|\\.|\[[^\]]*\]/g, '');
    if (format.includes('%')) return (value) => `${tidy(value * 100)}%`;
    if (/^(?=.*m)(?=.*y)[^d]*$/i.test(format)) return (value) => formatIstMonth(later(dayZero, value * DAY));
    return undefined;
  });
}

/** The library gives no formats, so they are applied to a worksheet before it reads it. */
function prepareWorksheet(xml: string, spellings: (Spelling | undefined)[]): string {
  return xml.replace(CELL, (cell, tag: string, inner: string) => {
    const address = attribute(tag, 'r');
    if (!NEAR_COLUMN.test(address)) return '';
    const spell = spellings[Number(attribute(tag, 's'))];
    const value = spell && ['', 'n'].includes(attribute(tag, 't')) && /<v>([^<]+)</.exec(inner)?.[1];
    return value ? `<c r="${address}" t="str"><v>${spell(Number(value))}</v></c>` : cell;
  });
}

function prepareWorkbook(content: Buffer): Buffer {
  const parts = unzipSync(content, { filter: ({ name }) => /\.(xml|rels)$/.test(name) });
  const spellings = spellingsOf(parts);
  for (const [name, part] of Object.entries(parts))
    if (/^xl\/worksheets\/[^/]+\.xml$/.test(name))
      parts[name] = Buffer.from(prepareWorksheet(textOf(part), spellings));
  return Buffer.from(zipSync(parts, { level: 0 }));
}

/** With its time of day, if it has one. A workbook's times name no zone, and fall a little short of whole seconds. */
function dateText(date: Date): string {
  return later(date.getTime(), 500).slice(0, 16).replace('T', ' ').replace(' 00:00', '');
}

function cellText(cell: unknown): string {
  if (cell instanceof Date) return dateText(cell);
  return String(typeof cell === 'number' ? tidy(cell) : (cell ?? ''));
}

/** Every tab of a workbook, with its cells as text. */
export async function readXlsx(content: Buffer): Promise<{ name: string; rows: string[][] }[]> {
  try {
    const tabs = await readWorkbook(prepareWorkbook(content));
    return tabs.map(({ sheet, data }) => ({
      name: sheet.slice(0, 31),
      rows: data.map((row) => row.map(cellText)),
    }));
  } catch {
    throw invalid('file', 'This is not an Excel workbook, or it is damaged. Save it again as .xlsx or CSV');
  }
}
