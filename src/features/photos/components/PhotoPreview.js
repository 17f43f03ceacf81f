import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/common/Notice';
import { Touchable } from '../../../components/common/Touchable';
import { RADIUS, SIZE, SPACE } from '../../../constants/metrics';
import { PALETTE } from '../../../constants/palette';
import { usePhotoStatus } from '../hooks/usePhotoStatus';
import { usePhotoUri } from '../hooks/usePhotoUri';
import { PhotoPlaceholder } from './PhotoPlaceholder';
import { PhotoViewer } from './PhotoViewer';

/** A thumbnail that opens the photo, with the state of its upload. */
export function PhotoPreview({ photoId }) {
  const { t } = useTranslation('photos');
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const query = usePhotoUri(photoId, { isThumbnail: true });
  const status = usePhotoStatus(photoId);

  return (
    <View style={styles.container}>
      {Boolean(query.data) && (
        <Touchable aria-label={t('view')} onPress={() => setIsViewerOpen(true)} style={styles.frame}>
          <Image aria-hidden source={{ uri: query.data }} style={styles.image} />
        </Touchable>
      )}
      {!query.data && status !== 'rejected' && <PhotoPlaceholder query={query} />}
      {status === 'pending' && <Notice icon="cloud-upload-outline" message={t('pending')} />}
      {status === 'rejected' && <Notice tone="error" message={t('rejected')} />}
      {isViewerOpen && <PhotoViewer photoId={photoId} onClose={() => setIsViewerOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.sm },
  frame: { width: '100%', maxWidth: SIZE.maxSheetWidth, aspectRatio: 2 },
  image: { width: '100%', height: '100%', borderRadius: RADIUS.control, backgroundColor: PALETTE.canvas },
});
