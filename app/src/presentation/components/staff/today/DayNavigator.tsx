import { formatDate } from '@featherline/contract/formatting/dates';
import { addDays } from '@featherline/contract/time/localTime';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useDeviceAdapters } from '../../../hooks/useDeviceAdapters';
import { useTheme } from '../../../theme/ThemeProvider';
import { Button } from '../../common/Button';
import { Column, Row } from '../../common/Flex';
import { IconButton } from '../../common/IconButton';

export function DayNavigator({
  date,
  onChange,
}: {
  date: string;
  onChange: (date: string) => void;
}): React.JSX.Element {
  const { DatePicker } = useDeviceAdapters();
  const { colorScheme } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Column gap="sm">
      <Row gap="sm">
        <IconButton
          icon={ChevronLeft}
          label="Previous day"
          onPress={() => onChange(addDays(date, -1))}
        />
        <Column fill>
          <Button
            label={formatDate(date, 'short')}
            variant="secondary"
            icon={CalendarDays}
            isCompact
            onPress={() => setIsPickerOpen(!isPickerOpen)}
          />
        </Column>
        <IconButton
          icon={ChevronRight}
          label="Next day"
          onPress={() => onChange(addDays(date, 1))}
        />
      </Row>
      {isPickerOpen && (
        <DatePicker
          value={date}
          colorScheme={colorScheme}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
