import type { ChatMessage } from '@featherline/contract/chat';
import { getLocalDate } from '@featherline/contract/time/localTime';
import { formatZonedTime } from '../../../domain/zonedTime';
import { useStudio } from '../../hooks/useStudio';
import { Column } from '../common/Flex';
import { Text } from '../common/Text';
import { AssistantBubble, UserBubble } from './Bubbles';
import { DaySeparator } from './DaySeparator';
import { ReplyChips } from './ReplyChips';

interface ThreadItemProps {
  message: ChatMessage;
  previousMessage: ChatMessage | undefined;
}

/** One message, under a day separator when it is the first of its day. */
export function ThreadItem({
  message: { role, text, chips, createdAt },
  previousMessage,
}: ThreadItemProps): React.JSX.Element {
  const { timeZone } = useStudio();
  const date = getLocalDate(createdAt, timeZone);
  const previousDate =
    previousMessage && getLocalDate(previousMessage.createdAt, timeZone);

  return (
    <Column>
      {date !== previousDate && <DaySeparator date={date} />}
      {role === 'user' ? (
        <UserBubble
          text={text}
          caption={formatZonedTime(createdAt, timeZone)}
        />
      ) : (
        <AssistantBubble
          footer={chips.length > 0 && <ReplyChips chips={chips} />}
        >
          <Text aria-label={`Assistant: ${text}`}>{text}</Text>
        </AssistantBubble>
      )}
    </Column>
  );
}
