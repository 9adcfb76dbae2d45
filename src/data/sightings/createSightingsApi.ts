import { cellsResponseSchema, formatCellsQuery } from './contract/schemas';
import type { SendResult, SightingsApi } from './sightingServices';

export const REQUEST_TIMEOUT_MS = 10_000;

/** The system's own values would name the operating system's version and the user's languages. */
const ANONYMOUS_HEADERS = { 'User-Agent': 'Bracken', 'Accept-Language': '*' };

interface RequestOptions {
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body?: string;
}

function getSendResult({ status, headers }: Response): SendResult {
  // Only 204 counts: a captive portal answers 200 without forwarding the report.
  if (status === 204) return { status: 'accepted' };
  if (status === 422) return { status: 'rejected' };
  return { status: 'deferred', retryAfterMs: (Number(headers.get('Retry-After')) || 0) * 1000 };
}

export function createSightingsApi(baseUrl: string, fetchResponse = fetch): SightingsApi {
  /** The timeout also covers `readResponse`, because a body can stall after its headers. */
  async function sendRequest<Result>(
    path: string,
    options: RequestOptions,
    readResponse: (response: Response) => Result | Promise<Result>,
  ): Promise<Result> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetchResponse(baseUrl + path, {
        ...options,
        headers: { ...ANONYMOUS_HEADERS, ...options.headers },
        credentials: 'omit',
        signal: controller.signal,
      });
      return await readResponse(response);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    fetchCells: (query, options) =>
      sendRequest(
        `/cells?${formatCellsQuery(query)}`,
        { method: 'GET', headers: options?.bypassCache ? { 'Cache-Control': 'no-cache' } : {} },
        async (response) => {
          if (!response.ok) throw new Error(`GET /cells returned status ${response.status}.`);
          return cellsResponseSchema.parse(await response.json()).cells;
        },
      ),
    sendReport: ({ cellCentreLat, cellCentreLon, date, genus }) =>
      sendRequest(
        '/reports',
        {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify({ cellCentreLat, cellCentreLon, date, genus }),
        },
        getSendResult,
      ).catch((): SendResult => ({ status: 'deferred', retryAfterMs: 0 })),
  };
}
