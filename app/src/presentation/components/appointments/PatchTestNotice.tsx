import type { Appointment } from '@featherline/contract/appointments';
import {
  PATCH_TEST_VALID_MONTHS,
  PATCH_TEST_WAIT_HOURS,
} from '@featherline/contract/patchTests';
import { useStudio } from '../../hooks/useStudio';
import { Notice } from '../common/Notice';
import { CallButton } from '../studio/CallButton';

export function PatchTestNotice({
  appointment,
}: {
  appointment: Appointment;
}): React.ReactNode {
  const { phone } = useStudio();
  const callButton = (
    <CallButton phoneNumber={phone} label="Call the studio" variant="inverse" />
  );

  switch (appointment.patchTestStatus) {
    case 'required':
      return (
        <Notice
          tone="warning"
          title="Patch test needed"
          message={`This service needs a quick skin test at least ${PATCH_TEST_WAIT_HOURS} hours beforehand. Please call us to arrange one. It lasts ${PATCH_TEST_VALID_MONTHS} months.`}
        >
          {callButton}
        </Notice>
      );
    case 'reaction':
      return (
        <Notice
          tone="error"
          title="Please call before this visit"
          message="The last patch test caused a reaction, so we need to talk about this service first."
        >
          {callButton}
        </Notice>
      );
    default:
      return null;
  }
}
