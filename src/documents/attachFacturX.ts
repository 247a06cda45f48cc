const NAMESPACE = 'urn:factur-x:pdfa:CrossIndustryDocument:invoice:1p0#';
const FILE_NAME = 'factur-x.xml';
const PROPERTIES = Object.entries({
  DocumentType: 'INVOICE',
  DocumentFileName: FILE_NAME,
  Version: '1.0',
  ConformanceLevel: 'EN 16931',
});

const declared = PROPERTIES.map(
  ([name]) =>
    `<rdf:li rdf:parseType="Resource"><pdfaProperty:name>${name}</pdfaProperty:name><pdfaProperty:valueType>Text</pdfaProperty:valueType>
<pdfaProperty:category>external</pdfaProperty:category><pdfaProperty:description>${name}</pdfaProperty:description></rdf:li>`,
);

// PDF/A accepts the four Factur-X properties only once their schema is declared.
const XMP = `<rdf:Description rdf:about="" xmlns:fx="${NAMESPACE}">${PROPERTIES.map(([name, value]) => `<fx:${name}>${value}</fx:${name}>`).join('')}</rdf:Description>
<rdf:Description rdf:about="" xmlns:pdfaExtension="http://www.aiim.org/pdfa/ns/extension/" xmlns:pdfaSchema="http://www.aiim.org/pdfa/ns/schema#" xmlns:pdfaProperty="http://www.aiim.org/pdfa/ns/property#">
<pdfaExtension:schemas><rdf:Bag><rdf:li rdf:parseType="Resource"><pdfaSchema:schema>Factur-X PDFA Extension Schema</pdfaSchema:schema>
<pdfaSchema:namespaceURI>${NAMESPACE}</pdfaSchema:namespaceURI><pdfaSchema:prefix>fx</pdfaSchema:prefix>
<pdfaSchema:property><rdf:Seq>${declared.join('')}</rdf:Seq></pdfaSchema:property></rdf:li></rdf:Bag></pdfaExtension:schemas></rdf:Description>`;

/** The part of pdfkit's document that this needs, which its published types lack. */
export interface OpenPdf {
  info: { CreationDate: Date };
  file(content: Uint8Array, options: object): void;
  appendXML(xmp: string): void;
}

/** Attaches the XML while the PDF is still being written, which spares parsing it again. */
export function attachFacturX(pdf: OpenPdf, xml: string): void {
  const at = pdf.info.CreationDate;
  pdf.file(new TextEncoder().encode(xml), {
    name: FILE_NAME,
    type: 'text/xml',
    relationship: 'Alternative',
    description: 'Factur-X',
    creationDate: at,
    modifiedDate: at,
  });
  pdf.appendXML(XMP);
}
