import { render, screen } from '@testing-library/react-native';
import { SPECIES_GENERA } from '../../data/content/species';
import { TickIllustration } from './TickIllustration';

test('is hidden from screen readers without a label', () => {
  render(<TickIllustration genus="Ixodes" size={100} />);
  expect(screen.root.props['aria-hidden']).toBe(true);
});

test('is an image for screen readers with a label', () => {
  render(<TickIllustration genus="Ixodes" size={100} label="Castor bean tick" />);
  expect(screen.getByRole('img', { name: 'Castor bean tick' })).toBeOnTheScreen();
});

test('draws every species of the guide differently', () => {
  const drawings = Object.entries(SPECIES_GENERA).map(([speciesId, genus]) =>
    JSON.stringify(
      render(<TickIllustration genus={genus} speciesId={speciesId} size={100} />).toJSON(),
    ),
  );
  expect(new Set(drawings).size).toBe(drawings.length);
});
