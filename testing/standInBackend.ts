import { HARBOUR, OLD_TOWN, RIVERSIDE } from './timetables';

/** Replaces `fetch`. A test changes the reply through what this returns; `before` can delay or fail a request. */
export function standInForBackend(showings = []) {
  const backend = {
    status: 'ok',
    showings,
    cinemas: [RIVERSIDE, OLD_TOWN, HARBOUR],
    requests: [],
    before: async () => {},
  };
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url) => {
    backend.requests.push(url);
    await backend.before(url);
    const query = new URLSearchParams(url.split('?')[1]);
    const reply = {
      status: backend.status,
      fetchedAt: new Date().toISOString(),
      cinemas: backend.cinemas.filter(({ chain }) => url.includes(`/chains/${chain}/`)),
      showings: backend.showings.filter(
        ({ cinemaId, date }) => cinemaId === query.get('cinemaId') && date === query.get('date'),
      ),
    };
    return { json: async () => reply };
  });
  return backend;
}
