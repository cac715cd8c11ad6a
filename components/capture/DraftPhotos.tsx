import { shownMediaId, type PhotoAnswer } from '@waypost/domain/answers';
import type { FieldDef } from '@waypost/domain/forms';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/base/Icon';
import { Tappable } from '@/components/base/Tappable';
import { useRemovePicture } from '@/hooks/capture/useRemovePicture';
import { useGo } from '@/hooks/routes';
import { colors, radius, sizes, space } from '@/theme';
import { PhotoThumbnail } from './Picture';

interface DraftPhotosProps {
  field: FieldDef;
  pictures: PhotoAnswer[];
}

/** Thumbnails that each lead to Annotate, with a corner to delete them by. */
export function DraftPhotos({ field, pictures }: DraftPhotosProps) {
  const { t } = useTranslation();
  const go = useGo();
  const remove = useRemovePicture(field);

  return pictures.map((picture, index) => {
    const number = index + 1;
    return (
      <View key={picture.id}>
        <Tappable
          aria-label={t('camera.markUp', { number })}
          onPress={() => go.navigate('Annotate', { field, photoId: picture.id })}
        >
          <PhotoThumbnail id={shownMediaId(picture)} label={t('camera.photo', { number })} />
        </Tappable>
        <Tappable
          aria-label={t('camera.delete', { number })}
          onPress={() => remove.run(picture.id)}
          style={styles.corner}
        >
          <View style={styles.cross}>
            <Icon name="close" color="onAccent" size={sizes.smallIcon} />
          </View>
        </Tappable>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    top: -space.s,
    right: -space.s,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cross: { padding: space.xs, borderRadius: radius.round, backgroundColor: colors.night },
});
