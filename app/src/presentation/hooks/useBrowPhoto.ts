import type { BrowStyle } from '@featherline/contract/browTryOns';
import { ImageFormat, type SkImage } from '@shopify/react-native-skia';
import { useMutation } from '@tanstack/react-query';
import type { RefObject } from 'react';
import type { CameraPreviewHandle } from '../../domain/brows/adapters';
import { renderBrowPhoto } from '../components/brows/drawing/renderBrowPhoto';
import { showToast } from '../components/common/ToastHost';
import type { Mutation } from './queryTypes';
import { useDeviceAdapters } from './useDeviceAdapters';

// Without `gcTime: 0` the mutation cache would keep a discarded photo in memory.
const photoMutationOptions = { gcTime: 0, meta: { invalidatedKeys: [] } };

/** The result is the photo with the brows drawn on it, or null when it shows no face. */
export function useCaptureBrowPhoto(
  previewRef: RefObject<CameraPreviewHandle | null>,
): Mutation<BrowStyle, SkImage | null> {
  return useMutation({
    ...photoMutationOptions,
    async mutationFn(browStyle) {
      const photo = await previewRef.current?.capturePhoto();
      return photo ? renderBrowPhoto(photo, browStyle) : null;
    },
    onSuccess(image) {
      if (!image) {
        showToast(
          'We couldn’t find your face. Hold still and try again.',
          'error',
        );
      }
    },
    onError: () =>
      showToast('We couldn’t take the photo. Please try again.', 'error'),
  });
}

export function useSavePhoto(): Mutation<SkImage, 'saved' | 'denied'> {
  const { photoLibrary } = useDeviceAdapters();

  return useMutation({
    ...photoMutationOptions,
    async mutationFn(image) {
      if (!(await photoLibrary.requestPermission())) {
        return 'denied';
      }
      await photoLibrary.savePhoto(image.encodeToBytes(ImageFormat.JPEG), {
        width: image.width(),
        height: image.height(),
      });
      return 'saved';
    },
  });
}
