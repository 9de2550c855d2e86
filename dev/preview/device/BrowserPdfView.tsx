import { useEffect, useEffectEvent, useState } from 'react';
import { ScrollView } from 'react-native';
import type * as Unpdf from 'unpdf';
import type { PdfViewProps } from '../../../src/device/pdf-view';

declare global {
  interface Window {
    /** Defined in app.html: pdf.js loads as a native ES module, on first use. */
    importUnpdf(): Promise<typeof Unpdf>;
  }
}

interface RenderedPage {
  imageUri: string;
  text: string;
}

async function renderPages(uri: string): Promise<RenderedPage[]> {
  const unpdf = await window.importUnpdf();
  const response = await fetch(uri);
  const pdf = await unpdf.getDocumentProxy(await response.arrayBuffer());
  const { text: pageTexts } = await unpdf.extractText(pdf);
  return Promise.all(
    pageTexts.map(async (text, index) => ({
      text,
      imageUri: await unpdf.renderPageAsImage(pdf, index + 1, {
        scale: 2,
        toDataURL: true,
      }),
    })),
  );
}

/** Draws each page as an image whose alternative text is the page's text. */
export function BrowserPdfView({
  uri,
  accessibilityLabel,
  onError,
  style,
}: PdfViewProps) {
  const [pages, setPages] = useState<RenderedPage[]>([]);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    renderPages(uri).then(
      renderedPages => isCurrent && setPages(renderedPages),
      error => isCurrent && reportError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  return (
    <ScrollView
      role="document"
      aria-label={accessibilityLabel}
      tabIndex={0}
      style={style}
    >
      {pages.map((page, index) => (
        <img
          key={index}
          className="pdf-page"
          data-testid="pdf-page"
          src={page.imageUri}
          alt={page.text}
        />
      ))}
    </ScrollView>
  );
}
