import { LabelledText } from '../../components/common/LabelledText';
import { Screen } from '../../components/layout/Screen';
import { StudioCard } from '../../components/studio/StudioCard';
import { useStudio } from '../../hooks/useStudio';

export function StudioScreen(): React.JSX.Element {
  const { cancellationPolicy, latePolicy } = useStudio();
  return (
    <Screen title="The studio" isRefreshable>
      <StudioCard />
      <LabelledText label="Cancellation policy" text={cancellationPolicy} />
      <LabelledText label="If you’re running late" text={latePolicy} />
    </Screen>
  );
}
