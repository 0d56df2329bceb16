export interface TextFile {
  name: string;
  mimeType: 'text/csv' | 'text/plain' | 'application/json';
  content: string;
}
