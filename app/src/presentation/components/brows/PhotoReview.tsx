import { Canvas, Image, type SkImage } from '@shopify/react-native-skia';
import Download from 'lucide-react-native/icons/download';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSavePhoto } from '../../hooks/useBrowPhoto';
import { useDeviceAdapters } from '../../hooks/useDeviceAdapters';
import { useViewLayout } from '../../hooks/useViewLayout';
import { createStyles } from '../../theme/createStyles';
import { radius, spacing } from '../../theme/metrics';
import { Button } from '../common/Button';
import { Column, Row } from '../common/Flex';
import { Notice } from '../common/Notice';
import { Caption } from '../common/Text';
import { showToast } from '../common/ToastHost';

interface PhotoReviewProps {
  image: SkImage;
  onClose: () => void;
}

/** A modal instead of a route, so that the photo never enters the navigation state. */
export function PhotoReview({
  image,
  onClose,
}: PhotoReviewProps): React.JSX.Element {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { systemLinks } = useDeviceAdapters();
  const [{ width, height }, onLayout] = useViewLayout();
  const saveMutation = useSavePhoto();

  function savePhoto(): void {
    saveMutation.mutate(image, {
      onSuccess(outcome) {
        if (outcome === 'saved') {
          onClose();
          showToast('Saved to your photos');
        }
      },
    });
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label="Your photo"
      onRequestClose={onClose}
    >
      <View
        style={[
          styles.page,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <View
          accessible
          role="img"
          aria-label="Your photo with the brows"
          style={styles.photo}
          onLayout={onLayout}
        >
          <Canvas style={StyleSheet.absoluteFill}>
            <Image
              image={image}
              fit="cover"
              x={0}
              y={0}
              width={width}
              height={height}
            />
          </Canvas>
        </View>
        <Column style={styles.footer}>
          {saveMutation.data === 'denied' ? (
            <Notice
              tone="warning"
              message="To save this photo, allow Featherline to add to your photos."
            >
              <Button
                label="Open settings"
                variant="text"
                isCompact
                onPress={() => systemLinks.openSettings()}
              />
            </Notice>
          ) : (
            <Caption align="center">
              This photo is never sent to the studio.
            </Caption>
          )}
          {saveMutation.isError && (
            <Notice
              tone="error"
              message="We couldn’t save the photo. Check your free space and try again."
            />
          )}
          <Row wrap>
            <Button
              label="Discard"
              variant="secondary"
              grow
              disabled={saveMutation.isPending}
              onPress={onClose}
            />
            <Button
              label="Save"
              icon={Download}
              grow
              isLoading={saveMutation.isPending}
              onPress={savePhoto}
            />
          </Row>
        </Column>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.background },
  photo: {
    flex: 1,
    margin: spacing.sm,
    marginBottom: 0,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  footer: { padding: spacing.screen },
}));
