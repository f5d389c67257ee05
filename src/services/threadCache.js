import { refreshQueries } from './refreshQueries';

export const getThreadKey = threadPath => ['thread', threadPath];

const compareNewestFirst = (first, second) => (first.at < second.at ? 1 : -1);

const addMessage = (data, message) => {
  const isCached = data.pages.some(page =>
    page.items.some(({ id }) => id === message.id),
  );
  if (isCached) {
    return data;
  }
  const [firstPage, ...olderPages] = data.pages;
  const items = [message, ...firstPage.items].sort(compareNewestFirst);
  return { ...data, pages: [{ ...firstPage, items }, ...olderPages] };
};

/** Shows a stored `message` in its thread at once, then refetches for any that were missed. */
export const cacheMessage = (queryClient, threadPath, message) => {
  const queryKey = getThreadKey(threadPath);
  queryClient.setQueryData(queryKey, data => data && addMessage(data, message));
  refreshQueries(queryClient, queryKey);
};
