import { render, screen } from '@testing-library/react-native';
import { BrowTryOnCard } from './BrowTryOnCard';

const TRY_ON = {
  shapeId: 's_curve',
  thickness: 0.75,
  tone: 'soft_brown',
  faceShape: 'heart',
};

test.each(['Your look', 'S-curve', 'Full', 'Soft brown', 'Heart'])(
  'the card shows "%s"',
  text => {
    render(<BrowTryOnCard title="Your look" browTryOn={TRY_ON} />);

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);
