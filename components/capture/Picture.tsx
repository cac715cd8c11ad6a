import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { usePictureUri } from '@/hooks/capture/usePictureUri';
import { colors, radius, sizes } from '@/theme';

interface PictureProps {
  id: string;
  label: string;
}

interface ThumbnailProps extends PictureProps {
  fit: 'cover' | 'contain';
  style: StyleProp<ViewStyle>;
}

function Thumbnail({ id, label, fit, style }: ThumbnailProps) {
  const { t } = useTranslation();
  const uri = usePictureUri(id, 'thumbnail');
  return (
    <View style={[styles.frame, style]}>
      {uri === undefined && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
      )}
      {uri === null && (
        <>
          <Icon name="cloud-offline-outline" color="mutedInk" />
          <AppText kind="tab" color="mutedInk" style={styles.absent}>
            {t('camera.notHere')}
          </AppText>
        </>
      )}
      {uri && (
        <Image
          accessibilityLabel={label}
          source={uri}
          contentFit={fit}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

export function PhotoThumbnail(props: PictureProps) {
  return <Thumbnail {...props} fit="cover" style={styles.photo} />;
}

export function SignaturePicture(props: PictureProps) {
  return <Thumbnail {...props} fit="contain" style={styles.signature} />;
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    height: sizes.thumbnail,
    borderRadius: radius.control,
  },
  photo: { width: sizes.thumbnail, backgroundColor: colors.page },
  signature: { borderWidth: 1, borderColor: colors.line },
  absent: { textAlign: 'center' },
});
