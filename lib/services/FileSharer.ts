export interface FileSharer {
  shareText(file: { name: string; mimeType: string; text: string }): Promise<void>;
}
