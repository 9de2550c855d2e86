export const PDF_MIME_TYPE = 'application/pdf';
