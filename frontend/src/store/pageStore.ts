import { MAX_IMAGE_COUNT } from '@dishvane/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PhotoService } from '../services/capture/photoService';
import type { MessageStore } from './messageStore';

const PAGE_LIMIT_MESSAGE = `A scan can have up to ${MAX_IMAGE_COUNT} pages, so the rest were left out.`;
const UNREADABLE_PHOTO_MESSAGE = "We couldn't open that photo. Try another one.";

interface PageState {
  /** The compressed photos, in page order. */
  pageUris: string[];
  /** Photos that are still being compressed. */
  pendingPageCount: number;
  /** Compresses the photos in order and deletes the app's own copies of the originals. */
  addPages: (sourceUris: string[]) => Promise<void>;
  removePage: (uri: string) => void;
  movePage: (uri: string, targetIndex: number) => void;
  clearPages: () => void;
}

export function createPageStore(
  photoService: PhotoService,
  messages: MessageStore
): StoreApi<PageState> {
  const { showMessage } = messages.getState();
  let lastCompression = Promise.resolve();
  /** Incremented by `clearPages`, so that a compression that outlasts it adds no page. */
  let generation = 0;

  return createStore<PageState>()((set, get) => {
    async function addPage(sourceUri: string, startGeneration: number): Promise<void> {
      const uri = await photoService.compressPhoto(sourceUri).catch(() => null);
      const { pageUris, pendingPageCount } = get();
      if (uri === null) showMessage({ text: UNREADABLE_PHOTO_MESSAGE });
      else if (generation === startGeneration) set({ pageUris: [...pageUris, uri] });
      else photoService.deletePhoto(uri);
      set({ pendingPageCount: pendingPageCount - 1 });
      photoService.deletePhoto(sourceUri);
    }

    return {
      pageUris: [],
      pendingPageCount: 0,

      addPages(sourceUris) {
        const { pageUris, pendingPageCount } = get();
        const acceptedUris = sourceUris.slice(
          0,
          MAX_IMAGE_COUNT - pageUris.length - pendingPageCount
        );
        const excessUris = sourceUris.slice(acceptedUris.length);
        if (excessUris.length > 0) showMessage({ text: PAGE_LIMIT_MESSAGE });
        excessUris.forEach(photoService.deletePhoto);

        set({ pendingPageCount: pendingPageCount + acceptedUris.length });
        const startGeneration = generation;
        for (const uri of acceptedUris) {
          lastCompression = lastCompression.then(() => addPage(uri, startGeneration));
        }
        return lastCompression;
      },

      removePage(uri) {
        set({ pageUris: get().pageUris.filter((pageUri) => pageUri !== uri) });
        photoService.deletePhoto(uri);
      },

      movePage(uri, targetIndex) {
        const pageUris = get().pageUris.filter((pageUri) => pageUri !== uri);
        pageUris.splice(Math.max(0, targetIndex), 0, uri);
        set({ pageUris });
      },

      clearPages() {
        generation += 1;
        get().pageUris.forEach(get().removePage);
      },
    };
  });
}
