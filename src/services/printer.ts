import { printAsync } from 'expo-print';

import type { Printer } from './types';

/** A4 in points. The library's default is US Letter. */
const PAGE_SIZE = { width: 595, height: 842 };
/** Half an inch, for iOS. Android takes its margins from the document's `@page` rule. */
const IOS_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

/** iOS rejects with this code when the user closes the print dialog. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const printer: Printer = {
  async printHtml(html) {
    try {
      await printAsync({ html, ...PAGE_SIZE, margins: IOS_MARGINS });
    } catch (error) {
      if (!isCancellation(error)) throw error;
    }
  },
};
