import type { PictureSize } from '@/services/business/photos';
import { useLiveQuery } from '../useLiveQuery';
import { useIsOffline } from '../useSync';

/** Null when the picture cannot be had now. It is tried again when the connection returns. */
export function usePictureUri(id: string, size: PictureSize): string | null | undefined {
  const isOffline = useIsOffline();
  return useLiveQuery({
    on: [],
    key: [id, size, isOffline],
    load: ({ photos }) => photos.uriOf(id, size).catch(() => null),
  });
}
