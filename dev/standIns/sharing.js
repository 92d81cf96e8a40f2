function downloadFile(fileName, content) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
}

export const sharingStandIn = {
  shareText: async (message) => downloadFile('message.txt', message),
  shareFile: async (fileName, content) => downloadFile(fileName, content),
  deleteCachedFiles: () => {},
};
