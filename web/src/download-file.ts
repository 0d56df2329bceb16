/** Saves `content` through the browser's downloads. */
export function downloadFile(file: {
  name: string;
  mimeType: string;
  content: BlobPart;
}): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([file.content], { type: file.mimeType }),
  );
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}
