import { Card } from '../../components/common/Card';
import { LabelledText } from '../../components/common/LabelledText';
import { Section } from '../../components/common/Section';
import { Caption } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';

// Keep this list in agreement with ios/Featherline/PrivacyInfo.xcprivacy.
const LINKED_DATA = [
  {
    label: 'Contact info',
    text: 'Your name, e-mail address and phone number, so that you can sign in and we can reach you about a visit.',
  },
  {
    label: 'Purchases',
    text: 'The visits you book and their prices, so that we can keep your history and count your points. You never pay in the app.',
  },
  {
    label: 'Location',
    text: 'If you allow it, your position goes from this phone to your maps app when you tap Directions. The studio never receives it.',
  },
  {
    label: 'Identifiers',
    text: 'An id for your account and one for this phone, to keep you signed in and deliver your notifications.',
  },
  {
    label: 'What you tell us',
    text: 'Your birthday, family members, visit notes, reviews, chat messages and the brow style you pick, so that we can look after you.',
  },
  {
    label: 'Health',
    text: 'Patch test results and your artist’s notes, such as allergies, to keep your treatments safe.',
  },
];

export function PrivacyScreen(): React.JSX.Element {
  return (
    <Screen
      title="Privacy"
      subtitle="The studio uses your data only to run your visits. It isn’t sold or used for advertising."
    >
      <Section title="Linked to you">
        <Card>
          {LINKED_DATA.map(item => (
            <LabelledText key={item.label} {...item} />
          ))}
        </Card>
      </Section>
      <Section title="Stays on your phone">
        <Card>
          <LabelledText
            label="Your face"
            text="The brow preview runs on this phone, and a photo is kept only if you save it. The face detector is Google’s ML Kit, which may send Google usage figures, but no images."
          />
          <LabelledText
            label="Your calendar"
            text="The app touches only the events that it added."
          />
        </Card>
      </Section>
      <Caption>
        You can erase your data at any time with Delete account.
      </Caption>
    </Screen>
  );
}
