import { fileTypeFromBuffer, type FileTypeResult } from 'file-type';
import { imageDimensionsFromData } from 'image-dimensions';
import path from 'node:path';

import { DOCUMENT_CONTENT_TYPES, IMAGE_CONTENT_TYPES } from '@/domain/contentTypes';
import { DomainError } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';

export type UploadKind = 'photo' | 'document';

const UPLOAD_RULES: Record<UploadKind, { contentTypes: string[]; refusal: string }> = {
  photo: { contentTypes: IMAGE_CONTENT_TYPES, refusal: 'A photo must be a JPEG, PNG or WebP image.' },
  document: {
    contentTypes: DOCUMENT_CONTENT_TYPES,
    refusal: 'A document must be a PDF, JPEG, PNG, WebP, XLSX or DOCX file.',
  },
};

export function isImageType(contentType: string): boolean {
  return IMAGE_CONTENT_TYPES.includes(contentType);
}

export function throwUnreadableFile(): never {
  throw new DomainError('unreadable_file', 'This file is damaged and cannot be read.');
}

/** Reads only the image header, so a decompression bomb is refused without being decoded. */
function assertWithinPixelLimit(bytes: Buffer): void {
  const { width, height } = imageDimensionsFromData(bytes) ?? throwUnreadableFile();
  if (width * height === 0) throwUnreadableFile();
  if (width * height > LIMITS.photoPixelCount) {
    throw new DomainError(
      'limit_exceeded',
      `This image is larger than the limit of ${LIMITS.photoPixelCount / 1_000_000} megapixels.`,
    );
  }
}

async function detectAllowedType(bytes: Buffer, kind: UploadKind): Promise<FileTypeResult> {
  const { contentTypes, refusal } = UPLOAD_RULES[kind];
  const detectedType = await fileTypeFromBuffer(bytes).catch(throwUnreadableFile);
  if (!detectedType || !contentTypes.includes(detectedType.mime)) {
    throw new DomainError('unsupported_file_type', refusal);
  }
  if (isImageType(detectedType.mime)) assertWithinPixelLimit(bytes);
  return detectedType;
}

/** Returns the type found in `chunks`, whatever the client declared, and refuses a type that `kind` does not allow. */
export function requireFileType(chunks: Buffer[], kind: UploadKind): Promise<FileTypeResult> {
  // The first chunk nearly always holds the whole header. Only the whole file can justify a refusal.
  const [firstChunk = Buffer.alloc(0)] = chunks;
  return detectAllowedType(firstChunk, kind).catch(() => detectAllowedType(Buffer.concat(chunks), kind));
}

/** Appends the extension of `fileType` unless `fileName` has it, so that a saved file opens as what it is. */
export function ensureExtension(fileName: string, fileType: FileTypeResult): string {
  const extension = path.extname(fileName).toLowerCase().replace('.jpeg', '.jpg');
  return extension === `.${fileType.ext}` ? fileName : `${fileName}.${fileType.ext}`;
}
