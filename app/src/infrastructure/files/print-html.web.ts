/** On the web, expo-print ignores `html` and prints the app's own page. */
export async function printHtml(html: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { id: 'print-frame', srcdoc: html });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame.onload = () => frame.contentWindow?.print();
  // A phone's browser reads the frame after `afterprint`, so it stays until the next call.
  document.getElementById(frame.id)?.remove();
  document.body.append(frame);
}
