'use dom';

// pdf.js finds its worker code already loaded, and so asks for no worker address.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { toByteArray } from 'base64-js';
import type { DOMProps } from 'expo/dom';
import { getDocument, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { useEffect, useRef, useState, type ReactElement } from 'react';

const MAX_WIDTH_PX = 2400;

/** A page holds pixels only while it is near the screen. */
function Page({ page, zoom }: { page: PDFPageProxy; zoom: number }): ReactElement {
  const ref = useRef<HTMLCanvasElement>(null);
  const { width, height } = page.getViewport({ scale: 1 });
  useEffect(() => {
    const canvas = ref.current;
    if (!canvas) return;
    let drawing: ReturnType<PDFPageProxy['render']> | undefined;
    const observer = new IntersectionObserver((entries) => {
      drawing?.cancel();
      const near = entries.at(-1)?.isIntersecting;
      const viewport = page.getViewport({
        scale: Math.min(MAX_WIDTH_PX, canvas.clientWidth * Math.max(2, devicePixelRatio)) / width,
      });
      canvas.width = near ? viewport.width : 0;
      canvas.height = near ? viewport.height : 0;
      if (!near) return;
      drawing = page.render({ canvas, viewport });
      // Cancelling is the usual way for a drawing to end.
      drawing.promise.catch(() => undefined);
    });
    observer.observe(canvas);
    return () => {
      observer.disconnect();
      drawing?.cancel();
    };
  }, [page, width, zoom]);
  return (
    <div
      style={{
        position: 'relative',
        width: `${zoom * 100}%`,
        maxWidth: zoom * 820,
        aspectRatio: width / height,
        margin: '0 auto 8px',
        background: 'white',
      }}
    >
      <canvas
        ref={ref}
        role="img"
        aria-label={`Page ${page.pageNumber}`}
        style={{ position: 'absolute', width: '100%', height: '100%' }}
      />
    </div>
  );
}

interface Props {
  base64: string;
  zoom: number;
  ground: string;
  dom?: DOMProps;
}

/** A web view on phones, and part of the page on web. */
export default function PdfPages({ base64, zoom, ground }: Props): ReactElement {
  const [pages, setPages] = useState<PDFPageProxy[]>([]);
  const [failure, setFailure] = useState('');
  useEffect(() => {
    const loading = getDocument({ data: toByteArray(base64) });
    loading.promise
      .then((pdf) =>
        Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1))),
      )
      .then(setPages, (error: unknown) => setFailure(loading.destroyed ? '' : String(error)));
    return () => void loading.destroy();
  }, [base64]);
  return (
    <div
      tabIndex={0}
      style={{ position: 'absolute', inset: 0, overflow: 'auto', padding: 8, background: ground }}
    >
      {failure ||
        (pages.length === 0 && (
          <progress aria-label="PDF" style={{ display: 'block', margin: '40vh auto 0' }} />
        ))}
      {pages.map((page) => (
        <Page key={page.pageNumber} page={page} zoom={zoom} />
      ))}
    </div>
  );
}
