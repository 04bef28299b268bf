import os from 'node:os';
import { promisify } from 'node:util';
import { Failure, invalid } from '@rel/domain/failure';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import type { z } from 'zod';
import { diskFull, diskIsLow } from '../config/diskSpace';

const BODY_LIMIT_KB = 100;
const MEGABYTE = 1024 * 1024;
const MAX_PROBLEMS = 20;

/** A temporary file, removed when the handler returns. */
export interface Upload {
  path: string;
  name: string;
  size: number;
}

export function validate(schema: z.ZodType, input: unknown): unknown {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const details = error.issues
    .slice(0, MAX_PROBLEMS)
    .map(({ path, message }) => ({ field: path.join('.') || 'body', message }));
  throw new Failure(
    400,
    'INVALID_INPUT',
    details.map(({ field, message }) => `${field}: ${message}`).join('; '),
    details,
  );
}

const tooLarge = (message: string): Failure => new Failure(413, 'TOO_LARGE', message);

// Any content type is read as JSON, so that a forgotten header is not taken for an empty body.
const parseJson = promisify(express.json({ limit: `${BODY_LIMIT_KB}kb`, type: () => true }));

export async function readBody(request: Request, response: Response): Promise<unknown> {
  await parseJson(request, response).catch((error: Error & { type?: string }) => {
    if (error.type === 'entity.too.large') throw tooLarge(`The body is larger than ${BODY_LIMIT_KB} KB`);
    throw invalid('body', 'The body is not valid JSON');
  });
  return request.body ?? {};
}

export async function readUpload(request: Request, response: Response, limitMb: number): Promise<Upload> {
  const overLimit = tooLarge(`The file is larger than ${limitMb} MB`);
  if (Number(request.headers['content-length']) > (limitMb + 1) * MEGABYTE) throw overLimit;
  if (diskIsLow(os.tmpdir(), Number(request.headers['content-length'] ?? 0))) throw diskFull();
  const limits = { fileSize: limitMb * MEGABYTE, files: 1, fields: 10 };
  const receive = multer({ dest: os.tmpdir(), limits }).single('file');
  const problem = await new Promise<unknown>((resolve) => void receive(request, response, resolve));
  if (problem instanceof multer.MulterError && problem.code === 'LIMIT_FILE_SIZE') throw overLimit;
  if ((problem as NodeJS.ErrnoException | undefined)?.code === 'ENOSPC') throw diskFull();
  if (problem || !request.file) throw invalid('file', 'Send one file, as the multipart field "file"');
  return { path: request.file.path, name: request.file.originalname, size: request.file.size };
}
