import i18next from 'i18next';

import { joinDetails } from '../../i18n/formatText';
import type { ImportPosition } from '../../services/generated';
import { isolatePhoneNumbers } from '../../utils/guardianContact';

/** Like `joinDetails`, but keeps the groups of a phone number in order beside right-to-left text. */
export function joinCells(cells: (string | undefined)[]): string {
  return joinDetails(...cells.map(cell => cell && isolatePhoneNumbers(cell)));
}

export function formatPosition({
  sheetName,
  rowNumber: number,
}: ImportPosition): string {
  return sheetName
    ? i18next.t('importer.sheetRowNumber', { sheetName, number })
    : i18next.t('importer.rowNumber', { number });
}
