import { SSF, utils, type CellObject, type WBProps } from '@e965/xlsx';
import { UNCALCULATED_FORMULA, type Cell } from '../sheet/cells';
import { normalizeText } from './rows';

const SECONDS_PER_DAY = 86_400;

/** SheetJS's types leave out the calculation settings. */
type WorkbookSettings = WBProps & { CalcPr?: { fullCalcOnLoad?: string } };

/** Works on the serial number, so the server's time zone plays no part. */
function formatSerial(serial: number, format: string, date1904: boolean) {
  const roundedSerial = Math.round(serial * SECONDS_PER_DAY) / SECONDS_PER_DAY;
  const formatCodes = format.replace(/\[\$.*?\]|".*?"/g, '');
  if (roundedSerial >= 1 && /\[h+\]/i.test(formatCodes)) {
    // A duration, such as a month's overtime, does not wrap at 24 hours.
    return SSF.format('[h]:mm', roundedSerial);
  }
  const isTimeOfDay = /h/i.test(formatCodes) && !/[dy]/i.test(formatCodes);
  const isoFormat = isTimeOfDay || serial < 1 ? 'hh:mm' : 'yyyy-mm-dd';
  return SSF.format(isoFormat, roundedSerial, { date1904 });
}

function convertNumber(value: number, format: string, date1904: boolean): Cell {
  if (SSF.is_date(format)) {
    // A serial number outside the calendar formats as an empty string.
    return formatSerial(value, format, date1904) || String(value);
  }
  // "General" abbreviates a number of 12 digits or more, though the cell holds them all.
  if (format === 'General' || format === '@') {
    return { value, text: String(value) };
  }
  try {
    return { value, text: SSF.format(format, value).trim() };
  } catch {
    // The formatter refuses a few valid formats, the lakh grouping among them.
    return { value, text: String(value) };
  }
}

/** Returns the function that converts one workbook's cells. */
export function createCellConverter(settings: WorkbookSettings = {}) {
  const date1904 = Boolean(settings.WBProps?.date1904);
  // A program that cannot calculate saves 0 for a formula, and asks for a recalculation.
  const hasPlaceholderResults = ['1', 'true'].includes(
    settings.CalcPr?.fullCalcOnLoad ?? '',
  );
  // A roster repeats a few dates and times up to a million times.
  const datesByKey = new Map<string, string>();

  function convertNumberCell({ v: value, z: format = 'General' }: CellObject) {
    const key = `${value} ${format}`;
    const cell =
      datesByKey.get(key) ??
      convertNumber(Number(value), String(format), date1904);
    if (typeof cell === 'string') {
      datesByKey.set(key, cell);
    }
    return cell;
  }

  return (cell: CellObject | undefined): Cell => {
    switch (cell?.t) {
      case undefined:
        return '';
      case 'z':
        return cell.f ? UNCALCULATED_FORMULA : '';
      case 'e':
        return utils.format_cell(cell) || '#VALUE!';
      case 'n':
        return hasPlaceholderResults && cell.f && cell.v === 0
          ? UNCALCULATED_FORMULA
          : convertNumberCell(cell);
      default:
        return normalizeText(String(cell?.v ?? ''));
    }
  };
}
