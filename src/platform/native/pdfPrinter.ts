import { printToFileAsync } from 'expo-print';

import type { PdfPrinter } from '../sharing';
import { toPath } from './fileUri';

const A4_POINTS = { width: 595, height: 842 };
/** iOS takes the page margins from this option, and Android from the document's `@page` rule. */
const IOS_MARGIN_POINTS = { top: 40, right: 40, bottom: 40, left: 40 };
/** Android's WebView otherwise scales the document's text by the system's font size. */
const ANDROID_TEXT_ZOOM_PERCENT = 100;

export const pdfPrinter: PdfPrinter = {
  async printToFile(html) {
    const { uri } = await printToFileAsync({
      html,
      ...A4_POINTS,
      margins: IOS_MARGIN_POINTS,
      textZoom: ANDROID_TEXT_ZOOM_PERCENT,
    });
    return toPath(uri);
  },
};
