import {createStore} from 'zustand/vanilla';

interface NoticeAction {
  label: string;
  onPress(): void;
}

export interface Notice {
  id: number;
  message: string;
  action?: NoticeAction;
}

const MAX_NOTICE_COUNT = 2;

/** Holds the newest brief messages, so that a failure does not hide an Undo. */
export function createNoticeStore() {
  const store = createStore<{notices: Notice[]}>(() => ({notices: []}));
  let nextId = 0;

  return {
    ...store,
    show(message: string, action?: NoticeAction) {
      const notice = {id: nextId++, message, action};
      store.setState(({notices}) => ({
        notices: [
          ...notices.filter(other => other.message !== message),
          notice,
        ].slice(-MAX_NOTICE_COUNT),
      }));
    },
    dismiss(id: number) {
      store.setState(({notices}) => ({
        notices: notices.filter(notice => notice.id !== id),
      }));
    },
    dismissAll() {
      store.setState({notices: []});
    },
  };
}

export type NoticeStore = ReturnType<typeof createNoticeStore>;
