import { screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { renderComponent } from '../../../test/components/renderComponent';
import { FadeInView } from './FadeInView';

const ANIMATED_STYLE: object = { animationDuration: 200 };

describe('FadeInView', () => {
  it('animates on mount', () => {
    renderComponent(<FadeInView aria-label="Content" />);

    expect(screen.getByLabelText('Content')).toHaveStyle(ANIMATED_STYLE);
  });

  it('does not animate with Reduce Motion on', () => {
    jest.mocked(useReducedMotion).mockReturnValueOnce(true);

    renderComponent(<FadeInView aria-label="Content" />);

    expect(screen.getByLabelText('Content')).not.toHaveStyle(ANIMATED_STYLE);
  });
});
