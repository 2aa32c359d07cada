import { z } from 'zod';

import { idSchema } from '@/domain/primitives';

import { defineEndpoints } from './endpoint';

const uploadFieldsSchema = z.object({ clientRef: idSchema });
const uploadedFileSchema = z.object({ id: z.string(), fileUrl: z.string() });

export const fileEndpoints = defineEndpoints({
  uploadPhoto: {
    method: 'POST',
    path: '/photos',
    summary: 'Upload a JPEG, PNG or WebP photo',
    isMultipart: true,
    body: uploadFieldsSchema,
    response: uploadedFileSchema,
  },
  uploadDocument: {
    method: 'POST',
    path: '/documents',
    summary: 'Upload a quote or artwork',
    isMultipart: true,
    body: uploadFieldsSchema,
    response: uploadedFileSchema,
  },
  downloadFile: {
    method: 'GET',
    path: '/files/:id',
    summary: "Download a file, or an image's thumbnail",
    access: 'user',
    query: z.object({ size: z.literal('thumbnail').optional() }),
    isDownload: true,
  },
});
