import type { Outbox } from '@/services/ports';
import { outgoingFile } from './files.web';

function download(name: string, content: Blob): void {
  const link = Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(content),
    download: name,
  });
  link.click();
  URL.revokeObjectURL(link.href);
}

export const outbox: Outbox = {
  async share(files, note) {
    for (const { name, bytes, mimeType } of files)
      download(name, new Blob([bytes], { type: mimeType }));
    if (note)
      download(
        'message.txt',
        new Blob([`${note.subject}\n\n${note.body}`], { type: 'text/plain' }),
      );
  },

  // It goes through a file, since a blob that is built in memory has a size limit.
  async shareStream({ name }, stream) {
    const file = await outgoingFile();
    await stream.pipeTo(await file.createWritable());
    download(name, await file.getFile());
    return true;
  },

  // expo-print would print the app's own page on web, so the browser's PDF viewer gets the file.
  async print({ bytes, mimeType }) {
    window.open(URL.createObjectURL(new Blob([bytes], { type: mimeType })));
  },
};
