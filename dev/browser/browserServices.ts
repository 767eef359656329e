import type { Services } from '../../src/services/types';

/** A desktop browser has no share sheet, so a dialog shows the text. */
async function shareText(text: string) {
  window.alert(text);
}

/** expo-print ignores `html` in a browser and prints the page, so this prints it from a frame. */
function printHtml(html: string): Promise<void> {
  document.getElementById('print-frame')?.remove();
  const frame = document.createElement('iframe');
  frame.id = 'print-frame';
  frame.hidden = true;
  frame.srcdoc = html;
  return new Promise((resolve) => {
    frame.onload = () => {
      frame.contentWindow?.print();
      resolve();
    };
    document.body.append(frame);
  });
}

export const browserServices: Pick<Services, 'textSharer' | 'printer'> = {
  textSharer: { shareText },
  printer: { printHtml },
};
