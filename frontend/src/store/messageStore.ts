import { createStore, type StoreApi } from 'zustand/vanilla';

interface Message {
  id: number;
  text: string;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

interface MessageState {
  /** Oldest first. The snackbar shows the first one. */
  messages: Message[];
  /** Queues a message and returns its id. A message with an action is shown first. */
  showMessage: (message: Omit<Message, 'id'>) => number;
  dismissMessage: (messageId: number) => void;
}

export type MessageStore = StoreApi<MessageState>;

export function createMessageStore(): MessageStore {
  let lastMessageId = 0;
  return createStore<MessageState>()((set, get) => ({
    messages: [],
    showMessage(content) {
      const { messages } = get();
      const duplicate = messages.find(({ text, action }) => text === content.text && !action);
      if (duplicate) return duplicate.id;
      lastMessageId += 1;
      const message = { ...content, id: lastMessageId };
      set({ messages: message.action ? [message, ...messages] : [...messages, message] });
      return message.id;
    },
    dismissMessage(messageId) {
      const message = get().messages.find(({ id }) => id === messageId);
      if (!message) return;
      set({ messages: get().messages.filter(({ id }) => id !== messageId) });
      message.onDismiss?.();
    },
  }));
}
