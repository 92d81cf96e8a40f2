function openDocument(html) {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
}

export const printerStandIn = {
  printHtml: async (html) => openDocument(html),
  sharePdf: async (_fileName, html) => openDocument(html),
};
