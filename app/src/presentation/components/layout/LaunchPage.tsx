import { BrandMark } from '../common/BrandMark';
import { Column } from '../common/Flex';
import { CenteredPage } from './CenteredPage';

/** Continues the native launch screen until the first screen is ready. */
export function LaunchPage(): React.JSX.Element {
  return (
    <CenteredPage>
      <Column align="center" accessible role="progressbar" aria-label="Loading">
        <BrandMark width={160} color="primary" />
      </Column>
    </CenteredPage>
  );
}
