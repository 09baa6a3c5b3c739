import { printAsync } from 'expo-print';

/** Opens the system's print dialog for the document `html`. */
export function printHtml(html: string): Promise<void> {
  return printAsync({ html });
}
