import type { Outbox, OutgoingFile } from '@/services/ports';

const urlOf = ({ bytes, mimeType }: OutgoingFile): string =>
  URL.createObjectURL(new Blob([bytes], { type: mimeType }));

export const outbox: Outbox = {
  async share(files, note) {
    const letter = note && {
      name: 'message.txt',
      mimeType: 'text/plain',
      bytes: new TextEncoder().encode(`${note.subject}\n\n${note.body}`),
    };
    for (const file of letter ? [...files, letter] : files) {
      const link = Object.assign(document.createElement('a'), {
        href: urlOf(file),
        download: file.name,
      });
      link.click();
      URL.revokeObjectURL(link.href);
    }
  },
  // expo-print would print the app's own page on web, so the browser's PDF viewer gets the file.
  async print(pdf) {
    window.open(urlOf(pdf));
  },
};
