import { createReadStream } from 'node:fs';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { RecordingFile } from '../../src/services/recording-files';
import { getParameter, type Routes, sendJson } from './routes';

export function createRecordingRoutes(directory: string): Routes['requests'] {
  function resolvePath(query: URLSearchParams): string {
    const fileName = getParameter(query, 'fileName');
    if (!/^\w[\w.-]*$/.test(fileName)) throw new Error('fileName must be a plain file name');
    return path.join(directory, fileName);
  }

  async function describeFile(fileName: string): Promise<RecordingFile> {
    const { size, mtimeMs } = await stat(path.join(directory, fileName));
    return { fileName, sizeBytes: size, modifiedAtMs: mtimeMs };
  }

  return {
    'GET /backend/recordings': async (_request, response) => {
      await mkdir(directory, { recursive: true });
      sendJson(response, await Promise.all((await readdir(directory)).map(describeFile)));
    },
    'POST /backend/recordings/path': async (_request, response, query) => {
      await mkdir(directory, { recursive: true });
      sendJson(response, resolvePath(query));
    },
    'GET /backend/recordings/file': (_request, response, query) =>
      pipeline(
        createReadStream(resolvePath(query)),
        response.setHeader('content-type', 'application/octet-stream'),
      ),
    'GET /backend/recordings/first-bytes': (_request, response, query) =>
      pipeline(
        createReadStream(resolvePath(query), { end: Number(getParameter(query, 'byteCount')) - 1 }),
        response,
      ),
    'DELETE /backend/recordings/file': (_request, _response, query) => rm(resolvePath(query)),
  };
}
