import type {
  CameraPreviewProps,
  DeviceCamera,
} from '../../app/src/domain/brows/adapters';
import { FakeCameraPreview, type FakeCameraState } from './FakeCameraPreview';
import { FakePermission } from './FakePermission';

export class FakeCamera
  extends FakePermission
  implements DeviceCamera, FakeCameraState
{
  hasFrontCamera = true;
  isFaceDetectable = true;
  isRunning = false;
  frameCount = 0;

  readonly Preview = (previewProps: CameraPreviewProps): React.JSX.Element => (
    <FakeCameraPreview {...previewProps} state={this} />
  );
}
