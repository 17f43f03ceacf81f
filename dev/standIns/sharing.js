/** A download stands in for the share sheet, and the browser's print dialog for PDF creation. */
export const sharing = {
  async shareTextFile({ fileName, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async sharePdf({ fileName, html }) {
    const printWindow = window.open();
    printWindow.document.write(html);
    printWindow.document.close();
    printWindow.document.title = fileName;
    printWindow.print();
  },
};
