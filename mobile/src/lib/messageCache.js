import { queryClient } from "./queryClient";

export const messagesKey = (threadId) => ["messages", threadId];

/** Applies a socket event to a thread's cached pages, so that it costs no request. */
function changePages(threadId, changeItems) {
  const queryKey = messagesKey(threadId);
  queryClient.setQueryData(
    queryKey,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({
          ...page,
          items: changeItems(page.items, index),
        })),
      },
  );
  // An answer that is on its way may predate the event, and would undo it.
  if (queryClient.isFetching({ queryKey })) {
    queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }));
  }
}

export function cacheMessage(message) {
  const pages = queryClient.getQueryData(messagesKey(message.threadId))?.pages ?? [];
  if (pages.some(({ items }) => items.some(({ id }) => id === message.id))) return;
  changePages(message.threadId, (items, pageIndex) =>
    pageIndex === 0 ? [message, ...items].sort((a, b) => b.seq - a.seq) : items,
  );
}

export function cacheRead({ threadId, userId, seq }) {
  const isNewlyRead = (message) =>
    message.seq <= seq && message.senderId !== userId && !message.readBy.includes(userId);
  changePages(threadId, (items) =>
    items.map((message) =>
      isNewlyRead(message) ? { ...message, readBy: [...message.readBy, userId] } : message,
    ),
  );
}
