import { HARBOUR, OLD_TOWN, RIVERSIDE } from './timetables';

/**
 * Replaces `fetch`. A test changes the reply through what this returns; `before` can delay or fail a request.
 * A `failed` reply carries records only as the backend's last good copy: when `fetchedAt` says when that was read.
 */
export function standInForBackend(showings = []) {
  const backend = {
    status: 'ok',
    httpStatus: undefined,
    reason: undefined,
    fetchedAt: undefined,
    showings,
    cinemas: [RIVERSIDE, OLD_TOWN, HARBOUR],
    requests: [],
    before: async () => {},
  };
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url) => {
    backend.requests.push(url);
    await backend.before(url);
    const { status, reason, fetchedAt, httpStatus = status === 'failed' ? 502 : 200 } = backend;
    const { cinemas = [], showings = [] } = status === 'failed' && !fetchedAt ? {} : backend;
    const query = new URLSearchParams(url.split('?')[1]);
    const reply = {
      status,
      reason,
      fetchedAt: fetchedAt ?? new Date().toISOString(),
      cinemas: cinemas.filter(({ chain }) => url.includes(`/chains/${chain}/`)),
      showings: showings.filter(
        ({ cinemaId, date }) => cinemaId === query.get('cinemaId') && date === query.get('date'),
      ),
    };
    return { status: httpStatus, json: async () => reply };
  });
  return backend;
}
