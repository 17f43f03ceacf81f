import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { SPACE } from '../../../constants/metrics';
import { PALETTE } from '../../../constants/palette';
import { useLayout } from '../../../hooks/useLayout';
import { usePhotoUri } from '../hooks/usePhotoUri';
import { PhotoPlaceholder } from './PhotoPlaceholder';

const ZOOM_FACTOR = 2.5;

/** Shows a photo on the whole screen. Zoom is a button, which works with gloves. */
export function PhotoViewer({ photoId, onClose }) {
  const { t } = useTranslation('photos');
  const { insets } = useLayout();
  const [isZoomed, setIsZoomed] = useState(false);
  const query = usePhotoUri(photoId, { isThumbnail: false });

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={t('title')}
      onRequestClose={onClose}
    >
      <View style={styles.backdrop}>
        {query.data ? (
          <ScrollingImage uri={query.data} label={t('title')} scale={isZoomed ? ZOOM_FACTOR : 1} />
        ) : (
          <View style={styles.placeholder}>
            <PhotoPlaceholder query={query} />
          </View>
        )}
        <View style={[styles.toolbar, { top: insets.top, left: insets.left, right: insets.right }]}>
          <IconButton variant="floating" icon="close" label={t('actions.close')} onPress={onClose} />
          {Boolean(query.data) && (
            <IconButton
              variant="floating"
              icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
              label={t(isZoomed ? 'zoomOut' : 'zoomIn')}
              onPress={() => setIsZoomed(!isZoomed)}
            />
          )}
        </View>
      </View>
    </Modal>
  );
}

function ScrollingImage({ uri, label, scale }) {
  const { width, height } = useLayout();
  const verticalRef = useRef(null);
  const horizontalRef = useRef(null);
  const centerOffset = { x: (width * (scale - 1)) / 2, y: (height * (scale - 1)) / 2 };

  return (
    <ScrollView
      ref={verticalRef}
      onContentSizeChange={() => verticalRef.current?.scrollTo({ y: centerOffset.y, animated: false })}
    >
      <ScrollView
        horizontal
        tabIndex={0}
        ref={horizontalRef}
        onContentSizeChange={() => horizontalRef.current?.scrollTo({ x: centerOffset.x, animated: false })}
      >
        <Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          style={{ width: width * scale, height: height * scale }}
        />
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', backgroundColor: PALETTE.inverse },
  placeholder: { padding: SPACE.xxl },
  toolbar: {
    position: 'absolute',
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: SPACE.lg,
    pointerEvents: 'box-none',
  },
});
