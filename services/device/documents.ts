import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const A4_POINTS = { width: 595, height: 842 };
// iOS takes margins from here, and Android from the page's CSS.
const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

const TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

export interface Documents {
  /** Returns the address of a temporary file. */
  printPdf(html: string): Promise<string>;
  /** Resolves the same whether the user shared or cancelled. */
  share(uri: string, type: keyof typeof TYPES): Promise<void>;
}

export const documents: Documents = {
  printPdf: async (html) => (await printToFileAsync({ html, ...A4_POINTS, margins: MARGINS })).uri,
  share: (uri, type) => shareAsync(uri, TYPES[type]),
};
