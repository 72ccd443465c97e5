import notices from './generated/notices.json';

export type Library = (typeof notices.libraries)[number];

export function getLicenseText({ paragraphIndexes }: Library): string {
  return paragraphIndexes.map((index) => notices.paragraphs[index]).join('\n\n');
}
