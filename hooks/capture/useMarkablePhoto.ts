import type { FieldDef } from '@waypost/domain/forms';
import { useEditor } from '@/contexts/editor';
import type { Mark } from '@/services/business/marks';
import type { Size } from '@/services/device/images';
import { useLiveQuery } from '../useLiveQuery';

export interface MarkablePhoto {
  uri: string;
  pixels: Size;
  marks: Mark[];
  keep(flattenedUri: string, marks: Mark[]): Promise<void>;
}

/** A draft's original photo with the marks last saved on it. Null when its file has gone. */
export function useMarkablePhoto(field: FieldDef, id: string): MarkablePhoto | null | undefined {
  const editor = useEditor();
  const keep = (uri: string, marks: Mark[]) =>
    editor.setMarkup(field, id, marks.length > 0 ? { uri, marks } : undefined);
  return useLiveQuery({
    on: [],
    key: id,
    async load({ photos, device }) {
      if (!(await photos.isOnPhone(id))) return null;
      const uri = await photos.uriOf(id, 'full');
      return {
        uri,
        pixels: await device.images.pixelsOf(uri),
        marks: await editor.marksOn(field, id),
        keep,
      };
    },
  });
}
