import type { Outbox, OutgoingFile } from '@/services/ports';

const urlOf = ({ bytes, mimeType }: OutgoingFile): string =>
  URL.createObjectURL(new Blob([bytes], { type: mimeType }));

export const outbox: Outbox = {
  async share(files) {
    for (const file of files) {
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
