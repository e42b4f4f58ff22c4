import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/components/renderComponent';
import { NameInitial } from './NameInitial';

describe('NameInitial', () => {
  it.each([
    [' sora aoki', 'S'],
    ['𠮷田 花', '𠮷'],
    ['株式会社みなも', 'み'],
  ])('abbreviates %s to %s', (name, expectedInitial) => {
    renderComponent(<NameInitial name={name} color="black" containerSize={44} />);

    expect(screen.getByText(expectedInitial)).toBeOnTheScreen();
  });
});
